import type { ComponentType } from 'react';
import type { PurchaseOutcome, StorePurchase } from '../billing';
import type { RecognitionOptions, RecognizedPage, ScanDocument, ScanPhoto } from '../scan';
import type { Unsubscribe } from './core';

/** Every method rejects when the store is unreachable. */
export interface Billing {
  termsUrl: string;
  /** The account's current purchases. Empty when there is none. */
  getStatus(): Promise<StorePurchase[]>;
  purchase(): Promise<PurchaseOutcome>;
  /** Like `getStatus`, but may ask the user to sign in to the store. */
  restore(): Promise<StorePurchase[]>;
  /** The monthly price as the store formats it. */
  getPrice(): Promise<string>;
  openManagement(): Promise<void>;
  /** Reports a change made outside the app, such as a renewal, an approval or a refund. */
  subscribe(listener: () => void): Unsubscribe;
}

export interface TextRecognizer {
  /** Page images may be temporary files. Rejects with a `ScanError` when the cause is known. */
  recognize(document: ScanDocument, options: RecognitionOptions): Promise<RecognizedPage[]>;
  /** Invisible. It must be mounted while `recognize` runs. */
  Host: ComponentType;
}

/** Each method resolves to a temporary copy, or to null when the user cancels. */
export interface PhotoPicker {
  /** Rejects with a `ScanError` of reason `cameraDenied` when the permission is refused. */
  takePhoto(): Promise<ScanPhoto | null>;
  pickPhoto(): Promise<ScanPhoto | null>;
  openSettings(): Promise<void>;
}

export type PremiumDependencies = {
  billing: Billing;
  textRecognizer: TextRecognizer;
  photoPicker: PhotoPicker;
};
