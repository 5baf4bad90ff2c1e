// The words that list builders print around the names. Keys are written as `nameKey` gives them.

const words = (text: string) => text.trim().split(/\s+/);

export const POINTS_WORD = "(?:points?|pts?|punkte?n?|pkte?|puntos|punti)";

/** `(3 Detachment Points)`, `[3/3 Detachment Points]`, `(3DP)` and their translations. */
export const DETACHMENT_POINTS =
  /[([] ?(\d{1,2})(?: ?\/ ?\d{1,2})? ?(?:dp\b|pd\b|detachment|points? de d[ée]tachement|kontingent|puntos? de destacamento|punt[io] (?:di )?distaccamento)/i;

const LABELS = {
  name: "listname rostername armyname nomdelaliste",
  faction: `faction factions factionkeyword factionkeywords factionused factionsused army armyfaction
    subfaction chapter factiondarmee factionsutilisees motcledefaction fraktion
    faccion fazione`,
  detachments: `detachment detachments detachmentchoice detachmentchoices detachmentused
    detachmentsused detachement detachements kontingent kontingente destacamento destacamentos
    distaccamento distaccamenti`,
  disposition: `disposition dispositions forcedisposition forcedispositions dispositiondesforces
    dispositionsdesforces dispositiondeforce streitmachtdisposition streitmachtdispositionen`,
  limit: "battlesize pointslimit pointlimit formatdebataille tailledebataille",
  total: "total totalpoints totalarmypoints armypoints points totaldespointsdarmee gesamtpunkte",
  /** Says something about a unit or the player, and may carry a price without being a unit. */
  note: `enhancement enhancements e optimisation optimisations verbesserung verbesserungen upgrade
    mejora mejoras potenziamento potenziamenti
    upgrades warlord weapons wargear selections categories rules abilities note notes secondary
    attachedas attachedto leading ledby supporting player playername team teamname`,
};
export type Label = keyof typeof LABELS;

export const LABEL_BY_KEY = new Map(
  Object.entries(LABELS).flatMap(([label, keys]) =>
    words(keys).map((key) => [key, label as Label] as const),
  ),
);

/** Events hand out templates with labels of their own, which are told by a part of a word. */
export const LABEL_STEMS: [Label | null, RegExp][] = [
  [null, /allie|secondar|detachmentpoints|^dp/],
  ["detachments", /detach|kontingent|destacament|distaccament/],
  ["disposition", /disposi/],
  ["faction", /faction|fraktion|faccion|fazione|codex/],
  ["limit", /limit|size/],
  ["total", /total|^(?:army|list|roster)(?:points|pts|cost|value)/],
];

/** Notes that name another unit. With a price, they are that unit's own entry. */
export const ATTACHMENT_KEY = /^(?:leading|ledby|supporting|attachedto)$/;

/** The same, as the start of a line that may have no colon. */
export const ATTACHMENT = /^(?:leading|led by|supporting|attached to)\b/i;

export const ENHANCEMENT_KEY =
  /^(?:e|(?:enhancement|optimisation|upgrade|mejora)s?|verbesserung(?:en)?|potenziament[oi])$/;

/** How a unit is marked as the army's Warlord. */
export const WARLORD_KEY =
  /^(?:warlord|seigneurdeguerre|kriegsherr|senordelaguerra|generale|signoredellaguerra)$/;

const SECTIONS = words(`
  characters? epichero(?:es)? battleline dedicatedtransports? transports? otherdatasheets? others?
  allied(?:units?)? allies (?:un)?attached(?:units?|characters?)[a-z]? units? infantry vehicles?
  monsters? mounted beasts? swarms? aircraft fortifications? configuration errors? armyroster
  hq troops elites? fastattack heavysupport flyers? lordsofwar
  personnages? herosepiques? ligne transportsassignes autresfichestechniques unitesalliees
  unites?attachees? infanterie vehicules? erreurs?
  charaktermodelle linientruppen angeschlossene(?:einheit(?:en)?|transportfahrzeuge)
  weiteredatenblatter verbundeteeinheiten fehler
  personajes? heroesepicos lineadebatalla transportesdedicados otrashojasdedatos unidadesaliadas
  unidad(?:es)?adjuntas? errores
  personaggi battaglia trasportiappositi altreschedetecniche unitaalleate
`);
/** Tested against a key without its digits, so `Attached unit 2` matches. */
export const SECTION_KEY = new RegExp(`^(?:${SECTIONS.join("|")})$`);

/** What builders print for a field that the player left empty. */
export const PLACEHOLDER = /^(?:[-–—?]|none|n\/a|unknown|aucune?|keine?)$/i;

export const ROSTER_HEADING = /^army roster\b/i;

export const FOOTER =
  /^(?:exported with|created with|export[ée] avec|exportiert mit|exportad[oa] con|esportat[oa] con|https?:)/i;

/** Words that make a unit's name a group's, though it is in the singular. */
export const GROUPS = words(`squad team mob pack brood unit battery squadron band warband
  sodality cadre clade conclave coven council troupe
  escouade equipe meute trupp escuadra equipo squadra`);

/** Ranks that mark a line as a model even when no wargear is listed under it. */
export const RANKS =
  words(`sergeant sergent ancient champion superior leader exarch nob alpha princeps shasui shasvre
    justicar theyn acothyst sybarite`);
