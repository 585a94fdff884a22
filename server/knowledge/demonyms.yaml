# Adjectives that place a person or a company: "German distributors".
{ american: United States, british: United Kingdom, scottish: Scotland, welsh: Wales, irish: Ireland, canadian: Canada,
  australian: Australia, aussie: Australia, european: Europe, african: Africa, asian: Asia, nordic: Nordics, scandinavian: Nordics,
  german: Germany, french: France, spanish: Spain, italian: Italy, dutch: Netherlands, belgian: Belgium, swiss: Switzerland,
  austrian: Austria, swedish: Sweden, norwegian: Norway, danish: Denmark, finnish: Finland, polish: Poland, portuguese: Portugal,
  greek: Greece, turkish: Turkey, israeli: Israel, indian: India, chinese: China, japanese: Japan, korean: South Korea,
  vietnamese: Vietnam, indonesian: Indonesia, thai: Thailand, mexican: Mexico, brazilian: Brazil, chilean: Chile,
  colombian: Colombia, peruvian: Peru, nigerian: Nigeria, kenyan: Kenya, ghanaian: Ghana, ethiopian: Ethiopia,
  egyptian: Egypt, south african: South Africa, latin american: Latin America, midwestern: Midwest, texan: Texas }
