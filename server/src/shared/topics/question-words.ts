/** Words that frame a question without changing its topic: "punishment for theft", "chori ki saza". */
export const QUESTION_WORDS = `
  about against apply case cases charge charges crime definition file filing get india indian law laws
  meaning offence offense procedure process provision punishment rule rules section sections want
  dhara kaise kanoon kanun kare karein karen kya liye mein par saja saza se kaun kaunsi konsi lagti
  धारा कैसे कानून क़ानून करें करे क्या लिए में पर सजा सज़ा से केस मामला कौन सी लगती`;

/** The people whom a question is about do not change its topic either: "false FIR against my son". */
export const PERSON_WORDS = `
  brother daughter family father friend husband mother parents relative sister son uncle us wife
  behan beta bete beti bhai biwi dost maa papa pati patni pita khilaf mera mere meri mujh mujhe
  बहन बेटा बेटे बेटी भाई बीवी दोस्त माँ पति पत्नी पिता खिलाफ ख़िलाफ़ मेरा मेरे मेरी मुझ मुझे`;
