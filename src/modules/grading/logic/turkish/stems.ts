import { createWordSet } from '../wordSet';

/**
 * Common stems whose last letters look like a suffix: `araba` is not `arab` + `a`, and `kadın` is
 * not `kat` + `ın`. A typo inside one of them gets no grammatical diagnosis.
 */
export const LOOKALIKE_STEMS = createWordSet(`
  acele acı açıkla ada aday adım ağız ağla ağrı aile akıl altı ama anla anlaş anne ara araba arka
  arkadaş artık asla aşağı atölye ay ayı ayna aynı ayrıl baba bağır bahane bahçe balık banka başar
  başka başkan başla bavul bay bayan bazen bazı beğen bekle belki ben benze beraber beri bey bile
  bilgi bin bina bisiklet bitir boy boya bölge bölüm böyle buçuk bugün bura burun bütün büyü büyük
  cadde cami can ciddi çağır çanta çarşı çay çiçek çocuk çorba çünkü daha dakika dava davran dayı
  dede değil deli dene deniz ders dışarı diğer dinle diye doğru dokun dolar doy dön durum duy
  düğün dün dünya eczane eğer eğitim elbise elma emekli emin emir erken eski eşya fatura fazla fırın
  fırsat fırtına fikir galiba garip gazete gece gemi gerek geri getir gibi giy gönder göre göster
  götür gün gürültü güven haber hadi hafta hala hangi harika harita hasta hastane hata hatırla
  hava havlu haydi hayır hayvan hazır hazırla hediye hemen hemşire henüz hikaye ısmarla içeri için
  idrak iğne iki ile inan indirim ingiliz insan iptal ise isim iste isti işte iyi izin izle kabul
  kadar kadın kafa kafe kahvaltı kahve kale kan kanada kapı kara karar kardeş karı karşı kasaba
  kazan kedi kelime kendi kere kes kırmızı kira kişi koca kolay komşu konu konuş koru koy köfte
  köprü kötü köy kullan kurtar kutla kutu küçük lazım limon lira lise lokanta lütfen mağaza
  makarna manzara masa masal mavi meğer memnun merhaba meydan meyve mimar mutlaka mutlu müze nasıl
  neden nere niye nokta numara oda oğul oku okul olay omuz ora orman orta otel otobüs otur oyna
  oyun öde ödül öğren öğrenci öğretmen önce öyle özle özür para parça parti pasta pazar peki
  pencere peynir plan polis posta rağmen randevu roman sadece sağla sahip sahne sakin sakla salata
  salı san sandalye saniye sanki sarı say sebze sefer sekiz sen sene ses sıra sinema son sonra
  soru söyle süre sütlaç şaka şapka şarkı şaşır şehir şeker şekil şemsiye şey şimdi şöyle şura
  tahta takdir takım taksi tamam tane tanı tanış tartış taşı tatil tatlı tekrar telefon tencere tepe
  teşekkür teyze tırman topla toplum tren ucuz usta uyan uyu uzun ülke üniversite üşü üzere üzgün
  veya yabancı yakala yakın yalan yalnız yan yani yanlış yardım yarı yarın yaşa yedi yeni yeşil
  yetmiş yıka yine yirmi yorgun yukarı yumurta yürü zaman zaten zeytin
`);
