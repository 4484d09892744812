import { SALE } from '../concepts/actions.js';
import { STRANGER } from '../concepts/people.js';
import { BUSINESS, CREATIVE_WORK, PRIVATE_MEDIA } from '../concepts/things.js';
import type { WeightedTerms } from '../types.js';

export const INTELLECTUAL_PROPERTY_TERMS: WeightedTerms = {
  decisive: `
    brand name, brand protection, brand register, brand registration, cease and desist, content id,
    copy right, copyright, copyright strike, copyrite, cracked software, creative commons,
    cybersquatting, deceptively similar, derivative work, design registration, device mark, dmca,
    fair use, fan art, fan fiction, first copy, geographical indication, gi tag, gpl, infringe,
    infringement, intellectual property, ipr, iprs, knockoff, logo registration, moral rights,
    music licence, music rights, novex, passing off, patent, pct, piracy, pirated, plagiarised,
    plagiarism, plant variety, ppl licence, prior art, prior user, provisional specification,
    register brand, register logo, replica, reupload, reuploaded, royalty free, sync licence,
    tm application, tm objection, trade dress, trade mark, trade name, trade secret, trademark,
    tradmark, udrp, unlicensed software, well known mark, word mark, wordmark, कॉपी राइट, कॉपीराइट,
    ट्रेड मार्क, ट्रेडमार्क, पायरेसी, पेटेंट, बौद्धिक संपदा, ब्रांड नाम, ब्रांड रजिस्टर,
    लोगो रजिस्टर`,
  strong: `
    artwork, counterfeit, domain name, getty, invented, invention, logo, royalty, shutterstock,
    source code, tm, आविष्कार, रॉयल्टी`,
  moderate: `
    adaptation, ai art, anime, attribution, background music, bollywood, brand, cartoon character,
    cartoon characters, celebrity, composer, copycat, cover song, creator, disney, dubbing, ebook,
    fanfic, fictional, illustrator, innovation, inventor, ip, ip rights, jingle, label, lookalike,
    lyricist, lyrics, manuscript, merchandise, monetisation, monetization, nakal, novel,
    open source, parody, personality rights, product photos, prototype, publisher, reaction video,
    remake, remix, reprint, same name, screenplay, similar name, singer, slogan, stock photo,
    streaming rights, tagline, torrent, tshirt design, watermark, youtube channel, youtuber, गायक,
    डिजाइन, प्रकाशक, ब्रांड, रचना, लेखक`,
  weak: `
    ${CREATIVE_WORK}, artist, author, chhap, copy, designer, duplicate, licence, license, musician,
    poet, published, radio, similar, strike, studio, technology, writer, youtube, कवि, छाप, नकल,
    यूट्यूब`,
  situations: [
    [
      CREATIVE_WORK,
      `
        bina puche, chura, copied, licence, license, naam se, nakal, protect, register, remix,
        reupload, rights, same name, similar, steal, without asking, without credit,
        without permission, कॉपी, चुरा, छाप, नकल, नाम से, बिना अनुमति, बिना पूछे`,
    ],
    [
      `milta julta, name as, same name, similar name, मिलता जुलता`,
      `app, business, company, competitor, dukan, product, restaurant, shop, दुकान`,
    ],
    [
      `${CREATIVE_WORK}, clip, photo, video`,
      `play, print, sell, use, using`,
      `
        another, can i, competitor, legal, licence, license, monetise, monetize, notice, others,
        permission, seller, someone`,
    ],
    [
      `copy, duplicate, fake, nakli, नकली`,
      `
        brand, label, marka, naam se, packaging, packing, sticker, नाम से, ब्रांड, मार्का, लेबल,
        स्टीकर`,
    ],
    [
      `copy, imitate, nakal, कॉपी, नकल`,
      `competitor, koi, others, prevent, protect, register, stop, कोई, रजिस्टर`,
    ],
    [
      `naam, name, नाम`,
      `app, business, dukan, firm, product, restaurant, shop, दुकान`,
      `istemal, misusing, protect, reserve, using, इस्तेमाल`,
    ],
    [
      `another, competitor, rival, someone`,
      `copied, copying, exactly like, identical, imitating, lookalike, looks like`,
    ],
    [
      `${CREATIVE_WORK}, course, notes, नोट्स`,
      `kisi aur, koi aur, someone, telegram, किसी और, कोई और`,
      `bech, sell, बेच`,
    ],
    [
      `brand, label, naam se, packaging, नाम से, ब्रांड`,
      `copy, counterfeit, duplicate, fake, nakli, डुप्लीकेट, नकली`,
      `${SALE}, market, बाजार`,
    ],
    [
      `naam, name, नाम`,
      `${BUSINESS}, app, brand, cafe, channel, dukan, product, restaurant, shop, दुकान`,
      `kisi aur, koi aur, no one else, nobody else, others, someone else, किसी और, कोई और`,
    ],
    [
      `bana, created, designed, developed, invented, make, बना`,
      `copy, nakal, steal, कॉपी, नकल`,
      `koi, others, prevent, protect, stop, कोई, रोक`,
    ],
    [
      `channel, video, youtube, चैनल, यूट्यूब, वीडियो`,
      `demonetised, demonetized, muted, strike, स्ट्राइक`,
    ],
    [
      CREATIVE_WORK,
      `kisi aur, koi aur, someone else, किसी और, कोई और`,
      `credit, gaa, istemal, published, sang, singing, using, इस्तेमाल, गा, गाया`,
    ],
    [
      `${STRANGER}, competitor`,
      `${BUSINESS}, dukan, hotel, restaurant, shop, दुकान, होटल`,
      `naam se, under name, using name, नाम से`,
      `bech, chala, khol, opened, running, selling, खोल, चला, बेच`,
    ],
    [
      `${PRIVATE_MEDIA}, face, voice`,
      `ad, advertisement, hoarding, poster, promotion, vigyapan, पोस्टर, विज्ञापन, होर्डिंग`,
      `bina, without, बिना`,
    ],
    [
      `hubahu, jaisa, like ours, same as, similar to, जैसा, हूबहू`,
      `design, label, packaging, packet, packing, product, डिजाइन, पैकिंग, पैकेट`,
    ],
    [`mark, naam, name, नाम`, `istemal, use, using, इस्तेमाल`, `register, रजिस्टर`],
    [`naam, name, नाम`, `label, logo, marka, packing, sticker, पैकिंग, मार्का, लेबल, स्टीकर`, SALE],
  ],
};
