interface ImportMeta {
  /** Defined in vite.config.mts. */
  env: { API_PORT: string };
}
