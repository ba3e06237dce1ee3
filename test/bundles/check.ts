// The quick ones first. Each also runs by itself.
await import('./ios');
await import('./android');
await import('./linking');
await import('./serverUrl');
await import('./bundles');
