import { Buffer } from 'buffer';

// jszip accepts stream input only if a global Buffer exists when it loads, and Hermes has none.
globalThis.Buffer ??= Buffer;
