const KIB = 1024;

export const fileSize = (bytes: number) =>
  bytes < 1000 * KIB
    ? `${Math.ceil(bytes / KIB)}KB`
    : `${(bytes / KIB / KIB).toFixed(1)}MB`;
