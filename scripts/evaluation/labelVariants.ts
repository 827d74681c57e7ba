const FULL_WIDTH_OFFSET = '！'.charCodeAt(0) - '!'.charCodeAt(0);
const HALF_WIDTH_CHARACTERS = '｡｢｣､･ｦｧｨｩｪｫｬｭｮｯｰｱｲｳｴｵｶｷｸｹｺｻｼｽｾｿﾀﾁﾂﾃﾄﾅﾆﾇﾈﾉﾊﾋﾌﾍﾎﾏﾐﾑﾒﾓﾔﾕﾖﾗﾘﾙﾚﾛﾜﾝﾞﾟ';
const HALF_WIDTH_BY_CHARACTER = new Map(
  [...HALF_WIDTH_CHARACTERS].map((character) => [character.normalize('NFKC'), character]),
);

export function toHalfWidthKana(text: string): string {
  return text.replace(/[、。「」ァ-ヴ・ー]/g, (character) =>
    [...character.normalize('NFD')]
      .map((part) => HALF_WIDTH_BY_CHARACTER.get(part) ?? part)
      .join(''),
  );
}

export function toFullWidth(text: string): string {
  return text
    .replace(/[!-~]/g, (character) =>
      String.fromCharCode(character.charCodeAt(0) + FULL_WIDTH_OFFSET),
    )
    .replaceAll(' ', '\u3000');
}

export function toAsciiCommas(text: string): string {
  return text.replace(/[、､，]/g, ', ');
}

export function wrapAtColumn(text: string, columnCount: number): string {
  return text.replace(new RegExp(`.{${columnCount}}(?=.)`, 'gu'), '$&\r\n');
}

/** Surrounds a list with rows that are full of false hits: 乳, さけ, かに, 海老, 牛, 桃, ビタミンC. */
export function embedInPanel(text: string): string {
  return [
    '名称 加工食品',
    `原材料名 ${text}`,
    '内容量 120g',
    '賞味期限 2030/04/01',
    '保存方法 直射日光、高温多湿をさけて保存してください。',
    '製造者 株式会社 桃山乳業 神奈川県海老名市牛久保1-2-3',
    '栄養成分表示（1袋当たり） エネルギー 120kcal、たんぱく質 2.0g、ビタミンC 10mg',
    '開封後はすみやかにお召し上がりください。',
  ].join('\n');
}
