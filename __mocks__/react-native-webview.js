exports.WebView = require('react-native').View;
