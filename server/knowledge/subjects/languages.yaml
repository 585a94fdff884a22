# Working languages and language services.
- name: Spanish
  terms: [spanish-speaking, spanish speaker, speaks spanish, fluent in spanish, fluent spanish, bilingual spanish, native spanish, espanol, castellano, english and spanish, spanish-language, hispanic market, spanish translator, spanish interpreter, spanish fluency]
- name: Portuguese
  terms: [portuguese-speaking, portuguese speaker, speaks portuguese, fluent in portuguese, fluent portuguese, brazilian portuguese, native portuguese, portugues, lusophone, english and portuguese, portuguese-language, portuguese translator, portuguese interpreter, portuguese fluency]
- name: French
  terms: [french-speaking, french speaker, speaks french, fluent in french, fluent french, bilingual french, native french, francais, francophone, english and french, french-language, french translator, french interpreter, french fluency]
- name: German
  terms: [german-speaking, german speaker, speaks german, fluent in german, fluent german, native german, deutschsprachig, swiss german, english and german, german-language, business german, german translator, german interpreter, german fluency]
- name: Italian
  terms: [italian-speaking, italian speaker, speaks italian, fluent in italian, fluent italian, native italian, italiano, english and italian, italian-language, bilingual italian, italian translation, italian translator, italian interpreter, italian fluency]
- name: Chinese
  terms: [mandarin, cantonese, chinese-speaking, chinese speaker, speaks chinese, fluent in chinese, putonghua, simplified chinese, traditional chinese characters, hsk, chinese-language, english and chinese]
- name: Japanese
  terms: [japanese-speaking, japanese speaker, speaks japanese, fluent in japanese, fluent japanese, native japanese, jlpt, business japanese, nihongo, japanese-language, english and japanese, japanese translator, japanese interpreter, japanese fluency]
- name: Korean
  terms: [korean-speaking, korean speaker, speaks korean, fluent in korean, fluent korean, native korean, topik, hangul, korean-language, english and korean, korean translation, korean translator, korean interpreter, korean fluency]
- name: Arabic
  terms: [arabic, arabic-speaking, arabic speaker, speaks arabic, fluent in arabic, modern standard arabic, gulf arabic, levantine arabic, egyptian arabic, arabophone, darija, arabization]
- name: Hindi and Urdu
  terms: [hindi, urdu, hindi-speaking, hindi speaker, speaks hindi, fluent in hindi, urdu-speaking, urdu speaker, speaks urdu, hindustani, hinglish, devanagari]
- name: Russian
  terms: [russian-speaking, russian speaker, speaks russian, fluent in russian, fluent russian, native russian, russophone, russian-language, english and russian, russian translation, torfl, russian translator, russian interpreter, russian fluency]
- name: localisation
  terms: [localization, l10n, i18n, transcreation, subtitling, dubbing, memoq, trados, translation memory, mtpe, multilingual content, lokalise]
- name: interpreting
  terms: [conference interpreting, simultaneous interpreting, medical interpreter, court interpreter, consecutive interpreting, language access, aiic, naati, certified translation, sworn translator, community interpreting, telephone interpreting]
- name: Dutch
  terms: [dutch-speaking, dutch speaker, speaks dutch, fluent in dutch, fluent dutch, native dutch, nederlands, flemish, dutch-language, english and dutch, dutch translation, dutch translator]
- name: Polish
  terms: [polish-speaking, polish speaker, speaks polish, fluent in polish, fluent polish, native polish, polski, polish-language, english and polish, polish translation, polish translator, polish interpreter]
- name: Turkish
  terms: [turkish-speaking, turkish speaker, speaks turkish, fluent in turkish, fluent turkish, native turkish, turkce, turkish-language, english and turkish, turkish translation, turkish translator, turkish interpreter]
- name: Vietnamese
  terms: [vietnamese-speaking, vietnamese speaker, speaks vietnamese, fluent in vietnamese, fluent vietnamese, native vietnamese, tieng viet, vietnamese-language, english and vietnamese, vietnamese translation, vietnamese translator, vietnamese interpreter]
- name: Persian
  terms: [farsi, persian-speaking, persian speaker, speaks persian, fluent in persian, farsi-speaking, farsi speaker, speaks farsi, persian-language, dari-speaking, persian translation, farsi interpreter]
- name: Swahili
  terms: [swahili, kiswahili, swahili-speaking, swahili speaker, speaks swahili, fluent in swahili, fluent swahili, native swahili, swahili-language, english and swahili, swahili translation, swahili interpreter]
- name: Hebrew
  terms: [hebrew-speaking, hebrew speaker, speaks hebrew, fluent in hebrew, fluent hebrew, native hebrew, ivrit, ulpan, hebrew-language, english and hebrew, hebrew translation, modern hebrew]
- name: Ukrainian
  terms: [ukrainian-speaking, ukrainian speaker, speaks ukrainian, fluent in ukrainian, fluent ukrainian, native ukrainian, ukrainian-language, english and ukrainian, ukrainian translation, ukrainian translator, ukrainian interpreter, bilingual ukrainian]
- name: sign languages
  terms: [american sign language, british sign language, sign language, asl interpreter, bsl interpreter, auslan, deaf culture, makaton, deaf interpreter, fluent in asl, deaf community, asl fluent]
