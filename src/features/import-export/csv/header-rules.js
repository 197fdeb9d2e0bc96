// Each rule is a regular expression over a normalized header: lower-case words
// separated by one space. A space in a rule is optional, so "itemname" matches too.

const SUBJECT =
  '(item|part|product|component|article|tool|asset|supply|ingredient|food|medicine|medication|drug|equipment|object|thing)';
const PREFIX = `(${SUBJECT} )?`;
const NUMBER = '(number|num|no|nr)';
const QUANTITY = '(quantity|quantities|qty|qnty|quant|qte)';
const STOCK = `(${QUANTITY}|stock|count|amount|inventory|level)`;
const MANUFACTURER = '(manufacturer?|mfr|mfg|manuf)';
const DESCRIPTION =
  '(description|descr?|beschreibung|descripcion|descrizione|descricao|omschrijving)';
const CONTAINER =
  '(box|container|tote|tub|case|bag|kiste|boite|caja)( name| label| id| number| no)?|subfolder( level 1)?';
const LOCATION =
  '(storage |stock |store |item |part )?(location|loc|place)s?|storage|(primary )?folder|where|stored (in|at)|lagerort|lagerplatz|standort|ort|emplacement|ubicacion|locatie|posizione|localizacao';
const SHELF = '(shelf|regal)( name| number| no)?';
const AREA = '(room|area|zone|raum)( name| number| no)?';

/** Matches a header that is exactly `source`. */
function matchWhole(source, options) {
  const pattern = new RegExp(`^(${source.replaceAll(' ', ' ?')})$`);
  return { pattern, identifiesHeaderRow: true, ...options };
}

/** Matches a header that contains the words of `source` and none of `exclusions`. */
function matchWords(source, exclusions, options) {
  const pattern = new RegExp(
    `^(?!.*\\b(${exclusions})\\b).*\\b(${source.replaceAll(' ', ' ?')})\\b`,
  );
  return { pattern, identifiesHeaderRow: false, ...options };
}

/** The rules of each field, best first. Fields claim their columns in this order. */
export const HEADER_RULES = {
  itemId: [matchWhole(`${PREFIX}(id|uuid|guid)|import ref`)],
  barcode: [
    matchWhole(
      `${PREFIX}(bar code|upc|ean|gtin|isbn)s?( a| 8| 12| 13| upc| ean)?( code| ${NUMBER})?`,
    ),
    matchWords('barcode|upc|ean|gtin', 'type|format|hash'),
  ],
  minQuantity: [
    matchWhole(
      `min(imum|imal)?( ${STOCK}){0,2}|${STOCK} min(imum|imo)?|mindestbestand|mindestmenge`,
    ),
    matchWhole(
      `(re order|restock) (level|point|at|threshold)|(low|safety) stock( level| threshold| alert)?|par( level)?|threshold`,
    ),
    matchWords(`min(imum)? (${STOCK}|on hand)`, 'order|purchase|price'),
  ],
  quantity: [
    matchWhole(
      `${PREFIX}${QUANTITY}|menge|anzahl|stuckzahl|quantite|cantidad|quantita|quantidade|aantal|antal|ilosc|количество|数量`,
    ),
    matchWhole(
      `((${STOCK}|units|total|${NUMBER}) )?(on hand|in stock|owned|left|remaining)( ${STOCK})?|(current |total )?(stock|inventory)( ${STOCK})?|(current|total) ${QUANTITY}|qoh|bestand`,
    ),
    matchWhole(
      `(order|ordered|shipped|received|purchased) ${QUANTITY}|${QUANTITY} (ordered|shipped|received|purchased)`,
    ),
    matchWords(
      QUANTITY,
      'min|minimum|max|maximum|mult|back|backorder|backordered|reorder|price|cost|unit|pack|package',
    ),
    matchWhole(
      `${PREFIX}(count|amount|amt)|pcs|pieces|units|available|how many|${NUMBER} of \\w+|stuck|stk`,
    ),
    matchWhole('ordered|shipped|received|have'),
    matchWords(
      'stock|on hand',
      `min|minimum|max|maximum|low|safety|target|value|price|location|position|code|id|${NUMBER}`,
    ),
    // These also occur in cells, as units and totals.
    matchWhole('skeins|balls|spools|rolls|cans|jars|bottles|packs|total', {
      identifiesHeaderRow: false,
    }),
  ],
  expiresOn: [
    matchWhole(
      '(expires?|expiry|expiration|exp|best before|best by|use by|use before|valid until|good until)( date| on| at)?|bbd|bbe|mhd|ablaufdatum|haltbar bis|(date de )?peremption|(fecha de )?(caducidad|vencimiento)|scadenza|validade',
    ),
    matchWords('expir\\w+|best before|use by', 'warranty|days'),
  ],
  brand: [
    matchWhole(`${PREFIX}brand( name)?s?|marke|marque|marca|merk`),
    matchWhole(
      `${PREFIX}(${MANUFACTURER}|make|maker|made by|producer)( name)?|hersteller|fabricante?|fabrikant`,
    ),
  ],
  categoryName: [
    matchWhole(`${PREFIX}[ck]at[ae]gor(y|ies|ie|ia|i)( name)?`),
    matchWhole(`${PREFIX}(type|group|kind|class|family)( name)?`),
    matchWords('category', 'id'),
  ],
  drawerLabel: [
    matchWhole(
      `drawers?( name| label| address| id| ${NUMBER})?|schublade|fach|tiroir|cajon|cassetto|gaveta|lade`,
    ),
    matchWhole(
      `(storage )?(bin|slot|compartment|tray|cubby)( name| label| id| code| location| ${NUMBER})?`,
    ),
    matchWhole('(storage |stock |item |part )?positions?'),
    matchWhole(CONTAINER),
    matchWhole(SHELF),
    matchWhole(`(${LOCATION}) name`),
    matchWhole(LOCATION),
    matchWords('drawer|bin|location', 'id|size|type|count|span'),
    matchWhole(AREA),
  ],
  // A general location is the organizer when another column names the drawer.
  organizerName: [
    matchWhole(
      `(organi[sz]er|cabinet|storage unit|chest|tool box|rack)( name| ${NUMBER})?|schrank|armoire|armario`,
    ),
    matchWhole(`(${LOCATION})( name)?|${CONTAINER}|${SHELF}|${AREA}`),
  ],
  name: [
    matchWhole(
      `${PREFIX}(name|title)s?|name of ${SUBJECT}|entry name|(artikel )?bezeichnung|artikel name|nom|nombre|nome|naam|namn|navn|nazwa|название|наименование|名称|品名`,
    ),
    matchWhole(
      `${SUBJECT}s?|what|artikel|bauteil|produkt|produit|producto|articulo|prodotto|produto`,
    ),
    matchWords(`(${SUBJECT}|material) (name|title)`, 'parent'),
    matchWhole(`${PREFIX}${DESCRIPTION}`, { isDescription: true }),
    matchWords(DESCRIPTION, 'category|location', { isDescription: true }),
    matchWords(
      'name|title|nom|nombre|nome',
      'supplier|vendor|seller|store|shop|customer|user|owner|file|project|category|location',
    ),
    matchWhole('value|designation|label|materials?'),
  ],
  partNumber: [
    matchWhole(
      `mpn|${MANUFACTURER} (part( ${NUMBER})?|${NUMBER}|p n|code)|herstellernummer`,
    ),
    matchWhole(`part (${NUMBER}|code)|p n|artikel (nummer|nr)`),
    matchWhole(
      `sku|(item|product|article|stock|order) code|(product|article|stock|model|catalog|catalogue) ${NUMBER}|model`,
    ),
    matchWords(`part ${NUMBER}|sku|mpn`, 'customer|alternate|alternative'),
  ],
  notes: [
    matchWhole(
      `${PREFIX}((note|comment|remark|detail)s?|memo|${DESCRIPTION})|notiz(en)?|bemerkung(en)?|notas|remarques?`,
    ),
  ],
};
