/** A real anchor, which a keyboard can follow and a menu can copy. */
export const linkProps = (href: string) => ({
  href,
  hrefAttrs: { target: "_blank", rel: "noopener noreferrer" },
});
