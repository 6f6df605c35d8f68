// Runs before the app, in any browser, so it keeps to ES5. It is a file because the content
// security policy allows no inline script.
/* eslint-disable no-var, no-unused-vars */
(function () {
  var isRecent;
  try {
    // Lookbehind came with Safari 16.4, and `toReversed` with Chrome 110 and Firefox 115.
    isRecent = new RegExp('(?<=a)b').test('ab') && 'toReversed' in Array.prototype;
  } catch (error) {
    isRecent = false;
  }
  if (isRecent) return;
  document.getElementById('too-old').removeAttribute('hidden');
  document.body.removeChild(document.getElementById('root'));
  // The app's code comes next in the page.
  if (window.stop) window.stop();
})();
