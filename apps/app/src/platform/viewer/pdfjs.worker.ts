// pdf.js reads `import.meta`, which Expo's runtime provides in a Metro bundle.
import 'expo';
import 'pdfjs-dist/legacy/build/pdf.worker.mjs';
