# Media genres, beats and art forms.
- name: investigative reporting
  terms: [investigative journalism, investigative reporting, foia, freedom of information, data journalism, osint, accountability journalism, icij, watchdog reporting, investigations desk, public records request, pulitzer]
- name: technology press
  terms: [techcrunch, tech journalist, tech reporter, technology reporter, tech press, venturebeat, the verge, ars technica, covers startups, technology correspondent, startup news, tech editor]
- name: business press
  terms: [business journalism, financial journalism, business reporter, financial times, wall street journal, business desk, markets reporter, business editor, business journal, cnbc, financial press, business correspondent]
- name: science communication
  terms: [science communication, science writing, science journalism, scicomm, popular science, health reporter, health journalism, science writer, citizen science, science correspondent, health correspondent, climate reporter]
- name: food writing
  terms: [food writing, restaurant critic, cookbook, food writer, food blog, restaurant review, food styling, food critic, food editor, food photography, wine writer, recipe writer]
- name: lifestyle press
  terms: [travel writing, travel writer, lifestyle editor, fashion editor, beauty editor, gift guide, travel blog, lifestyle magazine, guidebook, interiors magazine, travel editor, glossy magazine]
- name: local news
  terms: [local news, hyperlocal, community newspaper, nonprofit newsroom, city hall reporter, regional newspaper, local radio, metro desk, local journalism, news desert, community radio, local paper]
- name: newsletters and paywalls
  terms: [substack, beehiiv, paid newsletter, paywall, reader revenue, newsletter growth, patreon, digital subscriptions, newsletter writer, audience growth, email newsletter, newsletter sponsorship]
- name: podcasting
  terms: [podcast, podcasting, podcaster, audio storytelling, audio drama, audiobook, narrative audio, voiceover, voice acting, radio documentary, podcast guest, audio production]
- name: online video
  terms: [youtube channel, youtuber, twitch, livestreaming, short-form video, vlog, instagram reels, youtube shorts, tiktok creator, viral video, video essay, live streamer]
- name: documentaries
  terms: [documentary, docuseries, idfa, hot docs, factual television, verite, impact producer, natural history film, sheffield docfest, archive producer, true crime, documentarian]
- name: independent film
  terms: [indie film, independent film, feature film, film festival, sundance, short film, film financing, film distribution, film tax credit, berlinale, completion bond, arthouse]
- name: screenwriting
  terms: [screenwriting, screenplay, showrunner, writers room, tv pilot, script editor, scripted series, wga, script coverage, screenwriter, sitcom, tv drama]
- name: unscripted television
  terms: [reality tv, unscripted, game show, talk show, format rights, mipcom, reality show, entertainment format, quiz show, competition series, factual entertainment, daytime tv]
- name: animation
  terms: [animation, motion graphics, stop motion, character rigging, storyboard, toon boom, after effects, animator, anime, cinema 4d, motion design, explainer video]
- name: visual effects and finishing
  terms: [vfx, visual effects, compositing, houdini, color grading, davinci resolve, virtual production, motion capture, cgi artist, colorist, avid media composer, rotoscoping]
- name: streaming and broadcast
  terms: [svod, avod, fast channel, video streaming, outside broadcast, playout, broadcast rights, transcoding, smpte, streaming service, media rights, ott platform]
- name: children's books
  terms: [picture book, children's book, middle grade, young adult fiction, ya novel, kidlit, scbwi, chapter book, children's publishing, children's literature, board book, children's author]
- name: genre fiction
  terms: [science fiction, fantasy novel, romance novel, crime fiction, thriller, romantasy, speculative fiction, historical fiction, cozy mystery, horror fiction, sci-fi, commercial fiction]
- name: literary writing
  terms: [literary fiction, poetry, memoir, short stories, creative writing, literary magazine, narrative nonfiction, spoken word, essayist, poet, novelist, chapbook]
- name: self-publishing
  terms: [self-publishing, kdp, ingramspark, indie author, kindle unlimited, bookbub, book marketing, booktok, book launch, self-published, hybrid publishing, book publicity]
- name: comics and tabletop games
  terms: [graphic novel, comic book, manga, webtoon, cartoonist, board game, tabletop game, trading card, gen con, ttrpg, webcomic, comic-con]
- name: music rights
  terms: [sync licensing, music publishing, music supervision, music royalties, ascap, prs for music, music catalog, neighboring rights, master rights, music licensing, production music, mechanical royalties]
- name: recording music
  terms: [music production, mixing and mastering, pro tools, ableton, recording studio, songwriting, record producer, mastering engineer, logic pro, session musician, beatmaker, film scoring]
- name: breaking artists
  terms: [a&r, record label, artist management, record deal, playlist pitching, artist development, tour booking, concert promotion, music venue, talent buyer, album release, music marketing]
- name: classical music
  terms: [classical music, orchestra, chamber music, opera singer, opera company, choral, philharmonic, string quartet, conservatoire, violinist, choir, symphony orchestra]
- name: popular music
  terms: [hip-hop, jazz, electronic music, country music, r&b, afrobeats, k-pop, reggae, folk music, indie rock, bluegrass, reggaeton]
- name: theatre
  terms: [musical theater, playwright, dramaturgy, edinburgh fringe, stage management, off-broadway, regional theater, shakespeare, theater production, set design, scenography, broadway show, broadway musical]
- name: dance
  terms: [ballet, choreography, contemporary dance, dance company, choreographer, dance studio, ballroom dance, tap dance, street dance, dancer, flamenco, dance school]
- name: comedy and circus
  terms: [stand-up comedy, improv, sketch comedy, comedian, comedy club, circus, cabaret, puppetry, magician, burlesque, aerial arts, street performance]
- name: art market
  terms: [contemporary art, art fair, art basel, art collector, auction house, art advisory, gallery representation, art dealer, old masters, biennale, art appraisal, fine art]
- name: public art
  terms: [public art, mural, sculpture, street art, installation art, artist residency, site-specific art, muralist, community arts, socially engaged art, art commission, sculptor]
- name: studio crafts
  terms: [pottery, ceramicist, glassblowing, printmaking, stained glass, embroidery, quilting, blacksmith, calligraphy, craft fair, etsy shop, stoneware]
- name: museum collections
  terms: [exhibition design, collections management, art conservation, provenance research, museum interpretation, archivist, touring exhibition, oral history, cultural heritage, archaeology, museum education, special collections]
- name: commercial photography
  terms: [product photography, portrait photography, headshot, fashion photography, photojournalism, retouching, lightroom, editorial photography, architectural photography, brand photography, photo shoot, event photography]
- name: fashion labels
  terms: [fashion week, haute couture, womenswear, menswear, streetwear, ready-to-wear, sustainable fashion, slow fashion, bespoke tailoring, lingerie, swimwear, fashion label]
- name: political reporting
  terms: [political reporter, political correspondent, lobby journalist, white house correspondent, statehouse reporter, political editor, political journalism, politico, campaign trail, congressional reporter, political commentator, press gallery]
- name: foreign reporting
  terms: [foreign correspondent, war reporting, war correspondent, conflict reporting, foreign desk, hostile environment training, international correspondent, foreign bureau, conflict journalism, overseas correspondent, foreign news, frontline reporting]
- name: sports media
  terms: [sports journalism, sportswriter, sports broadcasting, play-by-play, sports commentator, sports reporter, sports desk, sportscaster, sports editor, color commentator, sports radio, match reports]
- name: speeches and opinion
  terms: [op-ed, speechwriting, speechwriter, opinion editor, executive communications, columnist, editorial board, opinion writing, byline articles, comment desk, guest essay, opinion piece]
- name: editing
  terms: [copyediting, copy editing, proofreading, developmental editing, line editing, manuscript assessment, book indexing, chicago manual, substantive editing, book coach, sensitivity reader, typesetting]
- name: book rights
  terms: [foreign rights, subsidiary rights, translation rights, frankfurt book fair, london book fair, literary agent, literary scout, co-edition, literary agency, rights sales, literary representation, book-to-film]
- name: acting
  terms: [casting director, audition, screen acting, acting coach, self-tape, showreel, meisner, dialect coach, drama school, casting call, actress, stunt performer]
- name: camera work
  terms: [cinematography, director of photography, steadicam, arri, gaffer, camera operator, videography, cinematographer, focus puller, videographer, corporate video, music video]
- name: costume and sets
  terms: [costume design, production design, prop making, set decoration, scenic painting, prosthetic makeup, wardrobe supervisor, set construction, location scouting, art department, animatronics, cosplay]
- name: sound design
  terms: [sound design, audio post, wwise, fmod, game audio, re-recording mixer, dolby atmos, dialogue editing, sonic branding, location sound, sound effects, foley artist]
- name: illustration and type
  terms: [illustration, illustrator, typography, type design, hand lettering, concept art, book cover design, infographic, character design, typeface, editorial design, digital painting]
- name: antiques
  terms: [antiques, antiquarian, rare books, numismatics, auctioneer, decorative arts, philately, memorabilia, antique dealer, mid-century furniture, furniture restoration, rare coins]
- name: cinemas
  terms: [movie theater, cinema exhibition, film programming, theatrical release, multiplex, independent cinema, cinema chain, cinemacon, film society, repertory cinema, projectionist, film booking]
