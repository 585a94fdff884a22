# Media: news, broadcasting, books, film and music.
- id: media
  name: Media
  one: a media or entertainment company
  field: the media business
  near: [arts]
  names: [media, media company, entertainment, media and entertainment, entertainment providers, digital media, online media, entertainment industry, media group, media business, media brand, media and telecommunications, content company, content and publishing, media industry, entertainment company, media owner]
  cues: [media group, entertainment, medien, media company]
  hints: [media, studios, network, content]
  terms: [editorial, streaming, subscriber, advertising sales, content licensing, syndication, readership, viewership, rights management, audience growth, audience engagement, original content, content production, content distribution, content studio, branded content, media rights, ad revenue, ad supported, digital publishing, digital subscriptions, ott, fast channel, video on demand, youtube channel, pop culture, celebrity, fandom, entertainment franchise, character licensing, storytelling, media properties, multiplatform, page views, media sales, creator network, short form content, show business, media ownership]

- id: news
  name: News and magazines
  parent: media
  one: a news or magazine publisher
  field: news publishing
  near: [broadcasting, podcasts]
  names: [news and magazines, newspaper, news outlet, news media, magazine, newsroom, media outlet, newspaper publishing, periodical publishing, internet news, news organization, news agency, local paper, publication, national press, journalism, news, press, the press, news site, news publisher, news website, newswire, wire service, local news, business press, tech press, national newspaper, online publication, daily paper, news publication, writing and editing, online media]
  cues: [newspaper, herald, gazette, tribune, chronicle, magazine, daily news, news group, news media, evening news, morning news, business journal, newswire, examiner, inquirer, enquirer, zeitung, diario, jornal, dagblad, gazeta, shimbun, news agency, free press, times, courier journal, nachrichten, noticias]
  hints: [news, post, journal, daily, observer, weekly, telegraph, review, mail, courier, publications]
  terms: [breaking news, op ed, investigative reporting, byline, front page, paywall, feature story, news desk, newsletter, scoop, news coverage, news story, headlines, current affairs, local reporting, investigative journalism, data journalism, longform, opinion piece, editorial board, beat reporter, correspondent, fact checking, press freedom, print edition, broadsheet, tabloid, newsstand, cover story, exclusive interview, business news, political news, tech news, sports news, community news, news app, reader revenue, masthead, stringer, pulitzer]
  buyers: [journalist]

- id: trade-press
  name: Trade press
  parent: news
  one: a trade publication
  field: trade publishing
  near: [events]
  names: [trade press, trade publication, trade magazine, trade media, b2b media, industry publication, trade journal, industry press, business content, b2b publisher, trade outlet, industry magazine, trade paper, industry newsletter, trade title, b2b publication, trade publisher, industry news]
  cues: [business media, trade journal, trade press, industry news, b2b media]
  hints: [week, insider, today, report, digest, world]
  terms: [industry awards, buyers guide, sponsored content, controlled circulation, trade news, advertorial, editorial calendar, market report, media kit, industry ranking, industry analysis, industry coverage, sector news, b2b audience, professional readers, industry directory, supplier directory, special report, features list, contributed article, guest column, bylined article, product roundup, people moves, show daily, power list, sponsored webinar, content syndication, rate card, price reporting, subscription intelligence, industry briefing, executive interview, deal news, trade readership, qualified subscribers, b2b journalism]

- id: broadcasting
  name: Broadcasting
  parent: media
  one: a broadcaster
  field: broadcasting
  near: [news, film-tv]
  names: [broadcasting, broadcaster, broadcast media, tv station, radio station, radio, tv network, tv channel, broadcast media production and distribution, radio and television broadcasting, public radio, television, tv, television station, television network, news channel, cable and satellite programming, public broadcaster, radio network, cable network]
  cues: [broadcasting, radio, television, tv, fm, public media, rundfunk, broadcast, televisao]
  hints: [channel, network]
  terms: [airtime, live broadcast, morning show, newscast, ratings, playout, transmitter, talk show, outside broadcast, drive time, on air, live tv, linear tv, free to air, local tv, tv news, news anchor, radio show, talk radio, community radio, commercial radio, fm radio, dab, breakfast show, prime time, channel scheduling, affiliate station, retransmission, master control, control room, broadcast engineering, broadcast license, simulcast, sports broadcasting, radio advertising, spot advertising, listenership, pledge drive, teleprompter, satellite uplink]

- id: podcasts
  name: Podcasts
  parent: media
  one: a podcast or audio company
  field: podcasting
  near: [broadcasting]
  names: [podcasts, podcasting, podcast network, podcast studio, online audio and video media, audio production, podcast company, podcast producer, audio company]
  cues: [podcast, podcasting, podcast network]
  hints: [audio, pod, cast]
  terms: [episode, podcast guest, host read ad, rss feed, show notes, audiobook, listener, audio drama, interview show, dynamic ad insertion, podcast production, podcast editing, podcast hosting, podcast advertising, podcast sponsorship, podcast series, podcast episode, podcast host, podcast launch, branded podcast, video podcast, narrative podcast, true crime, audio documentary, audio storytelling, spoken word, apple podcasts, guest booking, guest spot, downloads per episode, cross promotion, feed drop, remote recording, audio editing, audio series, podcaster, listener support, weekly show, co host]

- id: book-publishing
  name: Book publishing
  parent: media
  one: a publisher
  field: publishing
  near: [bookshops, talent-agencies]
  names: [book publishing, publishing, publisher, book publisher, publishing house, book and periodical publishing, academic publishing, university press, educational publisher, small press, publishing company, independent press, indie publisher, childrens publisher, journal publisher, trade book publisher, comics publisher, book trade, writing and editing, indie press]
  cues: [publishing, publishers, university press, verlag, editions, editora, editore, ediciones, uitgeverij, forlag, comics]
  hints: [press, books, editorial, publications]
  terms: [manuscript, imprint, novel, backlist, picture book, book deal, nonfiction, textbook, isbn, foreign rights, memoir, academic journal, fiction, literary fiction, crime fiction, romance novels, science fiction, young adult, middle grade, childrens books, graphic novel, cookbook, biography, anthology, monograph, hardcover, paperback, ebook, frontlist, book advance, slush pile, book launch, book marketing, book distribution, cover design, typesetting, copyediting, self publishing, debut author, book fair, subsidiary rights, scholarly publishing]
  buyers: [publisher]

- id: film-tv
  name: Film and TV
  parent: media
  one: a film or television company
  field: film and television
  near: [broadcasting]
  names: [film and tv, film, film industry, production company, film studio, tv production, motion pictures and film, movies videos and sound, media production, film production, video production, streaming service, film distributor, cinema, hollywood, television production, movie studio, film company, tv producer, production house, streamer, movies and sound recording, cinema chain, movie theater, video production company, film and television, tv and film]
  cues: [films, pictures, productions, cinema, film studios, filmworks, video production, filmproduktion, motion picture, producciones, movies]
  hints: [studios, entertainment, video]
  terms: [screenplay, documentary, feature film, tv series, short film, pilot episode, box office, film financing, unscripted, location shoot, theatrical release, movie, indie film, independent film, scripted, tv drama, sitcom, reality tv, factual entertainment, docuseries, showrunner, writers room, script development, greenlight, pre production, principal photography, sound stage, film crew, cinematography, co production, film tax credit, completion bond, film distribution, film sales, tv format, commissioning editor, corporate video, music video, explainer video, commercials, filmmaking]
  buyers: [film-producer]

- id: post-production
  name: Post-production
  parent: film-tv
  one: a post-production house
  field: post-production
  near: [animation-vfx, film-tv]
  names: [post-production, postproduction, post house, post production house, edit house, sound studio, post facility, post studio, finishing house, post production company, post production studio, dubbing studio, audio post, animation and post production]
  cues: [post production, postproduction, sound design, post house, dubbing, color grading]
  hints: [post, edit, sound]
  terms: [color grading, sound mix, video editing, foley, adr, online edit, dailies, dcp, conform, davinci resolve, offline edit, picture edit, picture lock, rough cut, edit suite, film editing, color correction, colorist, digital intermediate, hdr mastering, dolby atmos, dolby vision, audio mixing, re recording, sound design, sound editing, dialogue editing, voice recording, trailer editing, title design, film restoration, film scanning, transcoding, versioning, broadcast deliverables, avid, premiere pro, pro tools, baselight, media asset management]
  buyers: [film-producer]

- id: animation-vfx
  name: Animation and VFX
  parent: film-tv
  one: an animation or visual effects studio
  field: animation and visual effects
  near: [post-production, video-games]
  names: [animation and vfx, animation, vfx, visual effects, animation studio, vfx studio, animation and post production, vfx house, animation company, effects house, motion design studio, vfx company]
  cues: [animation, vfx, visual effects, animation studios, cartoon, motion graphics]
  hints: [fx, pixel, toon]
  terms: [cgi, compositing, rigging, motion capture, storyboard, rendering, stop motion, virtual production, character animation, rotoscoping, "2d animation", "3d animation", animated series, animated film, cartoon, anime, motion graphics, "3d modeling", texturing, look development, matte painting, matchmove, previs, concept art, character design, creature effects, fx simulation, green screen, led volume, render farm, houdini, autodesk maya, cinema 4d, animatic, keyframe, digital double, game cinematics, photoreal, vfx shots, claymation]

- id: music
  name: Music
  parent: media
  one: a music company
  field: the music business
  near: [performing-arts, talent-agencies]
  names: [music, music industry, record label, music publisher, sound recording, recording studio, music business, music streaming, music company, record company, musicians, sheet music publishing, indie label, music label, music and audio, music tech]
  cues: [records, music, recordings, recording studio, music publishing, musik, musica, music group]
  hints: [sound, audio, label]
  terms: [album, a and r, sync licensing, royalties, songwriting, playlist, mastering, touring, vinyl, record deal, master recording, recording artist, music production, music licensing, music rights, music distribution, music catalog, music supervision, production music, publishing deal, performing rights, mechanical royalties, streaming royalties, artist development, single release, radio plugging, session musician, hip hop, electronic music, jazz, indie rock, country music, pop music, film score, concert tour, band merch, musical instruments, guitar, synthesizer]

- id: photography
  name: Photography
  parent: media
  one: a photography business
  field: photography
  near: [film-tv, weddings]
  names: [photography, photo studio, photography studio, photo agency, stock photography, photography business, photography company, picture agency, photo lab]
  cues: [photography, photo, portraits, fotografie, fotografia, photographers, photographic]
  hints: [images, lens, visuals, studio]
  terms: [photo shoot, headshot, retouching, portrait session, product photography, photojournalism, image licensing, lightroom, wedding photos, studio lighting, wedding photography, portrait photography, commercial photography, fashion photography, food photography, event photography, architectural photography, real estate photography, aerial photography, newborn photography, school photos, family portraits, editorial photography, lifestyle photography, brand photography, packshot, photo editing, photo printing, photo book, photo booth, stock images, picture library, darkroom, film processing, camera lens, dslr, mirrorless, photo archive, photo retouching, photographs]

- id: talent-agencies
  name: Talent agencies
  parent: media
  one: a talent or literary agency
  field: representing talent
  near: [film-tv, music, book-publishing]
  names: [talent agencies, literary agency, talent management company, modeling agency, model agency, artist management, speakers bureau, sports agency, casting agency, influencer agency, booking agency, acting agency, artist agency, creator agency, talent firm, lecture agency]
  cues: [talent agency, literary agency, literary, model management, artist management, artists agency, speakers bureau, sports management, literary management, modeling agency, casting agency]
  hints: [talent, artists, models, management]
  terms: [query letter, audition, client roster, endorsement deal, book proposal, showreel, booking fee, brand deal, casting call, talent representation, literary representation, athlete representation, artist representation, talent booking, artist booking, speaker booking, celebrity booking, creator management, influencer management, talent scouting, model scouting, new faces, comp card, self tape, voice talent, actors, talent roster, agent commission, image rights, nil deals, appearance fee, tour booking, film rights, manuscript submission, talent deal, player contracts, keynote speakers, unsolicited submissions]
