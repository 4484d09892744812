/** Words that frame a question without changing its topic: "punishment for theft", "chori ki saza". */
export const QUESTION_WORDS = `
  about against apply case cases charge charges crime definition file filing get india indian law laws
  meaning offence offense procedure process provision punishment rule rules section sections want
  dhara kaise kanoon kanun kare karein karen kya liye mein par saja saza se kaun kaunsi konsi lagti
  धारा कैसे कानून क़ानून करें करे क्या लिए में पर सजा सज़ा से केस मामला कौन सी लगती`;
