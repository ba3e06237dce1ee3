/** Asks for a day as soon as it is mounted. Days are YYYY-MM-DD. */
export interface DateDialogProps {
  title: string;
  day: string;
  latest?: string;
  onPick(day: string): void;
  onDismiss(): void;
}

/** Fills its parent, from the first colour at the top to the last at the bottom. */
export interface GradientProps {
  colors: string[];
}

/** Fills its parent with an image that needs a signed-in request. */
export interface RemoteImageProps {
  uri: string;
  authorization: string;
  fit: 'cover' | 'contain';
  onError(): void;
}

/** Fills its parent with the pages of a PDF that is already on this device. Pinch and double tap zoom it. */
export interface PdfViewProps {
  uri: string;
  maxZoom: number;
  /** The page in view, counted from 1. */
  onPage(page: number, total: number): void;
  onError(): void;
}
