# Media: news, broadcasting, books, film and music.
- id: media
  name: Media
  one: a media or entertainment company
  field: the media business
  near: [arts]
  names: [media, media company, entertainment, media and entertainment, entertainment providers, digital media, online media, entertainment industry]
  cues: [media group, entertainment, medien, media company]
  hints: [media, studios, network, content]
  terms: [audience, editorial, streaming, subscriber, advertising sales, content licensing, syndication, readership, viewership, rights management]

- id: news
  name: News and magazines
  parent: media
  one: a news or magazine publisher
  field: news publishing
  near: [broadcasting, podcasts]
  names: [news and magazines, newspaper, news outlet, news media, magazine, newsroom, media outlet, newspaper publishing, periodical publishing, internet news, news organization, news agency, local paper, publication, national press, journalism]
  cues: [newspaper, times, herald, gazette, tribune, chronicle, magazine, daily news, news group, news media, evening news, morning news, business journal, newswire, examiner, inquirer, enquirer, zeitung, diario, jornal, dagblad, gazeta, shimbun, news agency, free press]
  hints: [news, post, journal, daily, observer, weekly, telegraph, review, mail, courier, publications]
  terms: [breaking news, op ed, investigative reporting, byline, front page, paywall, feature story, news desk, column, newsletter, scoop]
  buyers: [journalist]

- id: trade-press
  name: Trade press
  parent: news
  one: a trade publication
  field: trade publishing
  near: [events]
  names: [trade press, trade publication, trade magazine, trade media, b2b media, industry publication, trade journal, industry press, business content]
  cues: [business media, trade journal, trade press, industry news, b2b media]
  hints: [week, insider, today, report, digest, world]
  terms: [industry awards, buyers guide, sponsored content, controlled circulation, trade news, advertorial, editorial calendar, market report, media kit, industry ranking]

- id: broadcasting
  name: Broadcasting
  parent: media
  one: a broadcaster
  field: broadcasting
  near: [news, film-tv]
  names: [broadcasting, broadcaster, broadcast media, tv station, radio station, radio, tv network, tv channel, broadcast media production and distribution, radio and television broadcasting, public radio]
  cues: [broadcasting, radio, television, tv, fm, public media, rundfunk, broadcast, televisao]
  hints: [channel, network]
  terms: [airtime, live broadcast, morning show, newscast, ratings, playout, transmitter, talk show, outside broadcast, drive time]

- id: podcasts
  name: Podcasts
  parent: media
  one: a podcast or audio company
  field: podcasting
  near: [broadcasting]
  names: [podcasts, podcasting, podcast network, podcast studio, online audio and video media, audio production]
  cues: [podcast, podcasting, podcast network]
  hints: [audio, pod, cast]
  terms: [episode, podcast guest, host read ad, rss feed, show notes, audiobook, listener, audio drama, interview show, dynamic ad insertion]

- id: book-publishing
  name: Book publishing
  parent: media
  one: a publisher
  field: publishing
  near: [bookshops, talent-agencies]
  names: [book publishing, publishing, publisher, book publisher, publishing house, book and periodical publishing, academic publishing, university press, educational publisher, small press]
  cues: [publishing, publishers, university press, verlag, editions, editora, editore, ediciones, uitgeverij, forlag, comics]
  hints: [press, books, editorial, publications]
  terms: [manuscript, imprint, novel, backlist, picture book, book deal, nonfiction, textbook, isbn, foreign rights, memoir, academic journal]

- id: film-tv
  name: Film and TV
  parent: media
  one: a film or television company
  field: film and television
  near: [broadcasting]
  names: [film and tv, film, film industry, production company, film studio, tv production, motion pictures and film, movies videos and sound, media production, film production, video production, streaming service, film distributor, cinema, hollywood, television production]
  cues: [films, pictures, productions, cinema, film studios, filmworks, video production, filmproduktion, motion picture, producciones, movies]
  hints: [studios, entertainment, video]
  terms: [screenplay, documentary, feature film, tv series, short film, pilot episode, box office, film financing, unscripted, location shoot, theatrical release]
  buyers: [film-producer]

- id: post-production
  name: Post-production
  parent: film-tv
  one: a post-production house
  field: post-production
  near: [animation-vfx]
  names: [post-production, postproduction, post house, post production house, edit house, sound studio]
  cues: [post production, postproduction, sound design, post house, dubbing, color grading]
  hints: [post, edit, sound]
  terms: [color grading, sound mix, video editing, foley, adr, online edit, dailies, dcp, conform, davinci resolve]

- id: animation-vfx
  name: Animation and VFX
  parent: film-tv
  one: an animation or visual effects studio
  field: animation and visual effects
  near: [post-production, video-games]
  names: [animation and vfx, animation, vfx, visual effects, animation studio, vfx studio, animation and post production]
  cues: [animation, vfx, visual effects, animation studios, cartoon, motion graphics]
  hints: [fx, pixel, toon]
  terms: [cgi, compositing, rigging, motion capture, storyboard, rendering, stop motion, virtual production, character animation, rotoscoping]

- id: music
  name: Music
  parent: media
  one: a music company
  field: the music business
  near: [performing-arts, talent-agencies]
  names: [music, music industry, record label, music publisher, sound recording, recording studio, music business, music streaming]
  cues: [records, music, recordings, recording studio, music publishing, musik, musica, music group]
  hints: [sound, audio, label]
  terms: [album, a and r, sync licensing, royalties, songwriting, playlist, mastering, touring, vinyl, record deal, master recording]

- id: photography
  name: Photography
  parent: media
  one: a photography business
  field: photography
  names: [photography, photo studio, photography studio, photo agency, stock photography]
  cues: [photography, photo, portraits, fotografie, fotografia, photographers, photographic]
  hints: [images, lens, visuals, studio]
  terms: [photo shoot, headshot, retouching, portrait session, product photography, photojournalism, image licensing, lightroom, wedding photos, studio lighting]

- id: talent-agencies
  name: Talent agencies
  parent: media
  one: a talent or literary agency
  field: representing talent
  near: [film-tv, music, book-publishing]
  names: [talent agencies, literary agency, talent management company, modeling agency, model agency, artist management, speakers bureau, sports agency, casting agency, influencer agency, booking agency]
  cues: [talent agency, literary agency, literary, model management, artist management, artists agency, speakers bureau, sports management, literary management, modeling agency, casting agency]
  hints: [talent, artists, models, management]
  terms: [representation, query letter, audition, client roster, endorsement deal, book proposal, showreel, booking fee, brand deal, casting call]
