:root {
  color-scheme: dark light;
}

body {
  max-width: 40rem;
  margin: 0 auto;
  padding: 1rem;
  font:
    1rem/1.7 system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}

h1 {
  margin: 0.5rem 0;
  font-size: 1.5rem;
  line-height: 1.4;
}

header p {
  margin-top: 0;
  font-size: 0.875rem;
  opacity: 0.7;
}

video {
  width: 100%;
  aspect-ratio: 16 / 9;
  border-radius: 0.625rem;
}
