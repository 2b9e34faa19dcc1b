import { loadReferenceDataset } from './referenceDataset';
import { startServer } from './startServer';

const DEFAULT_PORT = 8790;

async function serveReferenceData(): Promise<void> {
  const dataset = loadReferenceDataset();
  const { origin } = await startServer(dataset, Number(process.env.PORT ?? DEFAULT_PORT));
  console.log(`Serving ${dataset.listRows.length} places. Start the app with:`);
  console.log(`  EXPO_PUBLIC_DATA_BASE_URL=${origin} npm run dev`);
}

serveReferenceData().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
