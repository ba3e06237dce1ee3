export { SignaturePad } from './components/SignaturePad';
export { KeptSignature, SignaturePreview } from './components/shown';
