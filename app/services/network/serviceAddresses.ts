/** A null address disables its feature. */
export interface ServiceAddresses {
  catalogUrl: string | null;
  /** The releases list of one GitHub repository. */
  hubUrl: string | null;
  searchUrl: string | null;
  feedbackUrl: string | null;
}
