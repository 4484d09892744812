import { DEATH } from '../concepts/actions.js';
import { COMPENSATION, DOCUMENT, VEHICLE } from '../concepts/things.js';
import { INJURY } from '../concepts/wrongs.js';
import type { WeightedTerms } from '../types.js';

export const MOTOR_ACCIDENT_TERMS: WeightedTerms = {
  decisive: `
    106 bns, 163a, 166 mv, 184 mv, 185 mv, 281 bns, 304a, accident claim, accident compensation,
    bhidant, bike accident, breath analyser, breath analyzer, bus accident, car accident,
    chalan kat, chapet, claims tribunal, collision, detailed accident report, drink and drive,
    drink drive, drunk and drive, drunk driving, drunken driving, dui, e challan, exident, form 29,
    form 30, head on collision, hit and run, hit from behind, hit n run, hsrp, knocked down,
    kuchal, lok adalat challan, mact, motor accident, motor claim, motor vehicle, mv act,
    no fault liability, over speeding, overspeed, parivahan, rash driving, raund, rear ended,
    road accident, road mishap, road rage, run over, sadak durghatna, sadak hadsa, signal jump,
    solatium fund, takkar, third party claim, third party insurance, thokar, traffic challan,
    traffic fine, traffic police, triple riding, truck accident, vahan portal, vehicle accident,
    virtual court, without licence, without license, wrong parking, ई चालान, कुचल, गाड़ी जब्त,
    गाड़ी सीज, चपेट, चालान कट, टक्कर, ट्रैफिक, ट्रैफिक पुलिस, ठोकर, ड्रिंक एंड ड्राइव, परिवहन,
    भिड़ंत, मोटर दुर्घटना, मोटर वाहन, मोटरयान, यातायात, रौंद, वाहन दुर्घटना, सड़क दुर्घटना,
    सड़क हादसा, हिट एंड रन`,
  strong: `
    279, accident, acident, axident, collided, driving licence, driving license, durghatna,
    ekcident, eksident, overturned, pedestrian, pothole, rammed, rc transfer, rto, आरटीओ,
    एक्सिडेंट, ऐक्सिडेंट, दुर्घटना, हादसा`,
  moderate: `
    activa, auto, bike, biker, blind turn, brake, brake fail, breathalyser, bumper, bus, cab, car,
    chalan, crash, crossing road, crushed, cyclist, dashcam, divider, dl, drive, driver, driving,
    drove, drunk driver, dumper, e rickshaw, fastag, gaddha, gadi, hadsa, helmet, impounded,
    learner licence, lorry, manhole, mishap, motorcycle, number plate, overloading, overspeeding,
    overtaking, palat, passenger, pillion, puc, rc, red light, road crossing, roadways, school van,
    scooter, scooty, seat belt, skidded, speed breaker, speeding, suv, takra, tempo, tez raftar,
    thok, tinted, toll, towed, towing, tractor, traffic, truck, two wheeler, u turn, vehicle,
    wrong side, zebra crossing, अज्ञात वाहन, आरसी, ऑटो, ओवरलोड, कार, गड्ढा, गाड़ी, चालक, चालान,
    टकरा, टेंपो, ट्रक, ट्रैक्टर, ठोक, डंपर, ड्राइवर, ड्राइविंग लाइसेंस, तेज रफ्तार, पलट, बाइक,
    मोटरसाइकिल, रोडवेज, वाहन, वैन, सवारी, स्कूटी, हेलमेट`,
  weak: `
    ${VEHICLE}, chot, compensation, crossing, damage, dent, disability, fell, fine, footpath,
    fracture, ghayal, gir, highway, hit, injured, injury, leg, licence, license, muavza, pair,
    ride, riding, road, sadak, signal, speed, viklang, गिर, घायल, चोट, टांग, पैर, मुआवजा, लाइसेंस,
    सड़क, हाईवे`,
  situations: [
    [
      `${VEHICLE}, driver, ड्राइवर`,
      `
        ${COMPENSATION}, ${DEATH}, ${INJURY}, accident, banged, bhid, brake, bumped, collided,
        crash, dashed, dent, fell, gir, girkar, hadsa, hit, in front, knocked, kuchal, mar di,
        mishap, overturned, palat, rammed, ran into, ran over, reversed, samne aa, scratched, skid,
        smashed, takkar, takra, takra gaya, thok, touched, uda, उड़ा, एक्सीडेंट, कुचल, गिर, गिरकर,
        टकरा, टकराई, टक्कर, ठोक, दुर्घटना, पलट, भिड़, सामने आ, हादसा`,
    ],
    [
      VEHICLE,
      `
        ${DOCUMENT}, chalan, fines, fitness, helmet, impounded, licence, license, ownership,
        permit, pollution certificate, rc, registration, rto, seized, towed, आरसी, चालान, जब्त,
        सीज`,
    ],
    [VEHICLE, `bech, sell, बेच`, `naam, name, transfer, ट्रांसफर, नाम`],
    [
      `chalane, chalate, drive, driving, drove, riding, चलाते, चलाने`,
      `alcohol, daru, drink, drunk, licence, license, minor, phone, sharab, दारू, लाइसेंस, शराब`,
    ],
    [
      `accident, durghatna, hadsa, एक्सीडेंट, दुर्घटना, हादसा`,
      `${INJURY}, claim, compensation, muavza, road, क्लेम, मुआवजा`,
    ],
  ],
};
