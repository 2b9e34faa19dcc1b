import '@expo/metro-runtime';

import { createRoadNetwork } from '../src/domain/roads/roadNetwork';
import { startApp } from '../src/startApp';
import { createPreviewShell } from './controls/PreviewShell';
import roadNetworkData from './generated/previewNetwork.json';
import './preview/page.css';
import { createPreview } from './preview/createPreview';

const preview = createPreview(createRoadNetwork(roadNetworkData));

startApp(preview.services, createPreviewShell(preview));
