// Jest uses the library's own mock, because the library throws on import without its native module.
module.exports = require('react-native-keyboard-controller/jest');
