import type { LangCode } from '@/domain/languages';

function endingInWord(words: string): RegExp {
  return new RegExp(`(?:^|[\\s'])(?:${words.trim().split(/\s+/).join('|')})$`, 'u');
}

/**
 * Endings that promise more: articles, prepositions, conjunctions, subjects, verbs that want a
 * complement, and the sounds that people make while they think.
 */
export const OPEN_ENDINGS: Record<LangCode, RegExp> = {
  en: endingInWord(`
    a an the my your his our their some very really and but or because so if when than
    to of in on at for with from about by i we they he she i'm it's i've i'd
    am is are was were have has had will would can could should want like need think go went going
    um uh er erm hmm well`),
  es: endingInWord(`
    el la los las un una unos unas mi mis tu tus su sus muy y e o pero porque que si cuando como
    a al de del en con sin para por desde hasta sobre yo me te se le nos lo
    soy es son era estoy está están estaba tengo tiene he ha hay voy vamos fui ir
    quiero quisiera puedo necesito prefiero gusta gustan gustaría encanta llamo creo
    eh em mmm pues este entonces`),
  de: endingInWord(`
    der die das den dem des ein eine einen einem einer mein meine meinen meinem meiner
    kein keine keinen sehr und aber oder weil dass wenn denn ob als
    in im ins an am bei von vom zu zum zur für nach über mit ich wir er man
    bin ist sind war habe hat haben hatte möchte möchten will kann muss mag würde werde
    gehe fahre heiße wohne brauche finde glaube gibt äh ähm hm also dann`),
  fr: endingInWord(`
    le la les un une des du mon ma mes ton ta son sa ce cette très et mais ou parce que qui si quand
    à au aux de en dans avec sans pour sur chez par je tu il on ils me ne \\p{L}+'
    suis est sont était ai a ont vais veux voudrais peux dois aime adore préfère appelle habite pense
    euh ben hum alors donc`),
  hi: endingInWord(`
    का की के को में से पर ने लिए साथ तक और लेकिन या क्योंकि कि अगर जब तो जो
    मैं मैंने मुझे मेरा मेरी मेरे हम हमें आप वह यह अपने अपनी एक बहुत
    रहा रही रहे चाहता चाहती सकता सकती करता करती पसंद उम अं मतलब`),
  zh: /(?:我|我们|我的|他|她|想|想要|喜欢|觉得|是|在|去|和|跟|给|把|比|从|很|非常|也|都|就|一个|一杯|叫|因为|所以|如果|然后|还有|或者|那个|嗯|呃)$/u,
  ja: /(?:(?<!こんにち|こんばん)は|[がをにでとのもへやて]|から|まで|けど|たら|あのう|あのー|えー|うーん)$/u,
};
