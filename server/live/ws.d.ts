import "ws";

declare module "ws" {
  /** `ws` exports this class, but its published types leave it out. */
  export const Sender: { frame(data: Buffer, options: object): Buffer[] };
}
