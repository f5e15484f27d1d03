// Hands a sign-in's answer to the app's tab. The address holds a code or password, so it is not left on show.
new BroadcastChannel('signed-in').postMessage(location.href);
history.replaceState(null, '', location.pathname);
window.close();
