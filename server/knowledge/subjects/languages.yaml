# Working languages and language services.
- name: Spanish
  terms: [spanish-speaking, spanish speaker, speaks spanish, fluent in spanish, fluent spanish, bilingual spanish, native spanish, espanol, castellano, english and spanish, spanish-language, hispanic market]
- name: Portuguese
  terms: [portuguese-speaking, portuguese speaker, speaks portuguese, fluent in portuguese, fluent portuguese, brazilian portuguese, native portuguese, portugues, lusophone, english and portuguese, portuguese-language]
- name: French
  terms: [french-speaking, french speaker, speaks french, fluent in french, fluent french, bilingual french, native french, francais, francophone, english and french, french-language]
- name: German
  terms: [german-speaking, german speaker, speaks german, fluent in german, fluent german, native german, deutschsprachig, swiss german, english and german, german-language, business german]
- name: Italian
  terms: [italian-speaking, italian speaker, speaks italian, fluent in italian, fluent italian, native italian, italiano, english and italian, italian-language, bilingual italian, italian translation]
- name: Chinese
  terms: [mandarin, cantonese, chinese-speaking, chinese speaker, speaks chinese, fluent in chinese, putonghua, simplified chinese, traditional chinese characters, hsk, chinese-language, english and chinese]
- name: Japanese
  terms: [japanese-speaking, japanese speaker, speaks japanese, fluent in japanese, fluent japanese, native japanese, jlpt, business japanese, nihongo, japanese-language, english and japanese]
- name: Korean
  terms: [korean-speaking, korean speaker, speaks korean, fluent in korean, fluent korean, native korean, topik, hangul, korean-language, english and korean, korean translation]
- name: Arabic
  terms: [arabic, arabic-speaking, arabic speaker, speaks arabic, fluent in arabic, modern standard arabic, gulf arabic, levantine arabic, egyptian arabic, arabophone, darija, arabization]
- name: Hindi and Urdu
  terms: [hindi, urdu, hindi-speaking, hindi speaker, speaks hindi, fluent in hindi, urdu-speaking, urdu speaker, speaks urdu, hindustani, hinglish, devanagari]
- name: Russian
  terms: [russian-speaking, russian speaker, speaks russian, fluent in russian, fluent russian, native russian, russophone, russian-language, english and russian, russian translation, torfl]
- name: localisation
  terms: [localization, l10n, i18n, transcreation, subtitling, dubbing, memoq, trados, translation memory, mtpe, multilingual content, lokalise]
- name: interpreting
  terms: [conference interpreting, simultaneous interpreting, medical interpreter, court interpreter, consecutive interpreting, language access, aiic, naati, certified translation, sworn translator, community interpreting, telephone interpreting]
