import { createWordSet } from '../wordSet';

/** Stems whose final consonant softens. Longer words in k do so by rule and are not listed. */
export const SOFTENING_STEMS = createWordSet(`
  ahbap akrep ayıp cep cevap çorap dip dolap ekip garip grup harp hesap kalıp kalp kap kasap kayıp
  kebap kitap kulüp mektep mektup mezhep rakip sahip sebep sevap şarap şurup takip talep üslup
  ağaç amaç araç avuç borç genç güç harç havuç ihtiyaç ilaç inanç kazanç pirinç sevinç sonuç süreç
  taç uç
  affet ait armut art bahset cilt çeşit damat dert devret dört emret et evlat fethet geçit git güt
  hallet hapset hisset kağıt kanat kaybet kaydet keşfet kilit kurt maksat metot öğüt reddet sabret
  senet seyret simit söğüt şehit şükret tat tehdit umut ümit vücut yoğurt yurt zannet
  ahenk çok gök renk yok
`);

/** Common stems that keep their final p, ç, t or k before a vowel. */
export const NON_SOFTENING_STEMS = createWordSet(`
  ip kep top tüp çöp yap öp
  aç geç iç kaç koç maç saç seç suç üç
  adalet alt anlat at bilet bisiklet bit bulut ceket cennet cumhuriyet davet devlet dikkat
  edebiyat fırsat fiyat hayat hizmet hükümet internet kat kent kıyafet kravat market memleket
  millet not ot paket saat sanat sat sepet set seyahat sırt sohbet süt şirket tuvalet tut unut
  ücret üst yat ziyaret
  ahlak ak aşk bak bırak çek çık dök ek evrak halk hukuk ilk kalk kork kök merak ok park tak yak
  yük zevk
`);

/** Loanwords that take front-vowel suffixes after a back vowel. */
export const FRONT_VOWEL_LOANWORDS = createWordSet(`
  alkol ampul basketbol dikkat emsal festival final futbol gol hakikat hal harf harp harb hayal
  hilal ideal ihlal ihmal ihtimal işgal istikbal istiklal ithal kabul kalp kalb kanaat kontrol
  liyakat mahsul menfaat meşgul metal misal moral normal petrol protokol rol saat sadakat santral
  sembol seyahat sinyal sual şefkat terminal usul voleybol
`);
