# Film, television, music and live performance.
- id: film-producer
  name: Film producer
  plural: film producers
  near: [film-director, production-coordinator]
  titles: [film producer, producer, tv producer, television producer, executive producer, line producer, associate producer, co producer, series producer, documentary producer, movie producer, animation producer, development producer, supervising producer, film executive, studio executive, productor de cine, productora de cine, filmproduzent, producteur de cinéma, produttore cinematografico]
  areas: [film production, tv production, physical production]
  at:
    - { industries: [film-tv], titles: [creative producer, head of production, production executive, development executive, head of development, development, scripted, unscripted, ep] }
    - { industries: [film-tv, broadcasting], titles: [productor, productora, producteur, productrice, produzent, produzentin] }
  industries: [film-tv]
  duty: raise the money and crew to get productions made
  leads: choose which projects get made and who makes them
  terms: [film financing, greenlight, co production, production budget, feature film, film tax credit, documentary, development slate, pre sales financing, completion bond, independent film, gap financing, optioning, sizzle reel, tv series, docuseries, chain of title, unscripted, packaging talent, pitching broadcasters]
  buys: [scripts, post production, camera rental, locations, production insurance]

- id: film-director
  name: Film director
  plural: film directors
  near: [film-producer, cinematographer]
  titles: [film director, filmmaker, film maker, movie director, tv director, television director, documentary director, documentary filmmaker, music video director, writer director, réalisateur, regisseur, director de cine, directora de cine, réalisatrice, regisseurin, regista, cineasta]
  at:
    - { industries: [film-tv], titles: [director, commercials director, series director] }
  industries: [film-tv]
  duty: direct the cast and camera to tell a story
  terms: [short film, feature film, shot list, film festival, documentary, directing actors, music video, director's treatment, director's cut, storyboard, dga, narrative film, sundance, tv commercial, episodic directing, debut feature, filmmaking, verite, film directing]
  buys: [scripts, film scores]

- id: screenwriter
  name: Screenwriter
  plural: screenwriters
  near: [film-director, film-producer]
  titles: [screenwriter, scriptwriter, script writer, tv writer, television writer, showrunner, script editor, story editor, playwright, dramaturg, script consultant, guionista, scénariste, drehbuchautor, sceneggiatore, roteirista]
  at:
    - { industries: [film-tv], titles: [writer, staff writer] }
  duty: write scripts for the screen or the stage
  terms: [screenplay, writers room, spec script, pilot script, script coverage, screenwriting, wga, beat sheet, series bible, logline, script doctor, teleplay, story arc, script notes, stage play, sitcom, book adaptation, screenplay draft]

- id: film-distributor
  name: Film distributor
  plural: film distributors
  near: [film-producer]
  titles: [film distributor, film sales agent, film buyer, film programmer, film booker, tv commissioner]
  areas: [film distribution, content acquisition, theatrical distribution, content distribution]
  at:
    - { industries: [film-tv, broadcasting], titles: [acquisitions, distribution, sales agent, commissioner, commissioning, international sales] }
  duty: buy, sell and release films and programmes
  leads: decide which titles are bought and released
  terms: [distribution deal, theatrical release, streaming rights, minimum guarantee, film market, svod, avod, output deal, marché du film, territory rights, fast channel, film acquisition, day and date, tv format, mipcom, cinema booking, home entertainment, release window]
  buys: [films, documentaries, tv formats]

- id: production-coordinator
  name: Production coordinator
  plural: production coordinators
  near: [film-producer]
  titles: [production coordinator, unit production manager, first assistant director, 1st ad, 2nd ad, location manager, location scout, script supervisor, production secretary, aufnahmeleiter, régisseur général]
  at:
    - { industries: [film-tv, broadcasting], titles: [production manager, production assistant, assistant director, runner, floor manager] }
    - { industries: [film-tv], titles: [prod coordinator, upm] }
  duty: schedule shoots and organise crews and locations
  terms: [call sheet, shooting schedule, filming permit, crew booking, location scouting, movie magic, script breakdown, crew list, recce, day out days, production office, wrap report, location agreement, unit base, release form, script continuity, deal memo, film set]

- id: cinematographer
  name: Cinematographer
  plural: cinematographers
  near: [film-director, videographer]
  titles: [cinematographer, director of photography, dop, camera operator, cameraman, camera assistant, focus puller, steadicam operator, gaffer, key grip, best boy, kameramann, director de fotografía, directeur de la photographie, chef opérateur]
  at:
    - { industries: [film-tv], titles: [dp, grip, dit, camera, 1st ac, 2nd ac] }
  duty: light and shoot films and programmes
  terms: [cinematography, arri, cine lens, film lighting, camera rig, anamorphic, steadicam, gimbal, red camera, focus pulling, lighting setup, 35mm, 16mm, dolly, lut, camera department, multicam, sony venice]
  buys: [cameras, lenses, lighting equipment]

- id: videographer
  name: Videographer
  plural: videographers
  near: [cinematographer, film-editor, photographer]
  titles: [videographer, video producer, wedding videographer, multimedia producer, video director, vidéaste, videógrafo, videomaker, videograf]
  areas: [video production, videography]
  duty: shoot and edit video for clients
  terms: [corporate video, promo video, explainer video, brand film, b roll, testimonial video, event filming, wedding film, shoot and edit, talking head, product video, highlight reel, social video, drone footage, interview filming, recruitment video, training video, self shooting]
  buys: [cameras, stock music, editing software]

- id: film-editor
  name: Film editor
  plural: film editors
  near: [videographer]
  titles: [film editor, video editor, offline editor, colourist, post production supervisor, post producer, trailer editor]
  areas: [post production]
  at:
    - { industries: [film-tv], titles: [editor, assistant editor, monteur, monteuse, cutter, montador] }
  industries: [post-production]
  duty: cut and finish footage
  terms: [premiere pro, davinci resolve, colour grading, rough cut, final cut pro, media composer, video editing, picture lock, online edit, dailies, assembly edit, trailer cutting, colour correction, baselight, dcp, avid editing, online conform, raw footage]
  buys: [editing software, media storage]

- id: vfx-artist
  name: VFX artist
  plural: VFX artists
  near: [film-editor, visual-artist, animator]
  titles: [vfx artist, visual effects artist, vfx supervisor, vfx producer, compositor, cg supervisor, cg artist, fx artist, matte painter, matchmove artist, roto artist, lighting artist]
  areas: [vfx, visual effects, compositing]
  at:
    - { industries: [animation-vfx], titles: [artist, technical director, td, rigger, supervisor, modeller, modeler] }
  industries: [animation-vfx]
  duty: create digital effects for the screen
  terms: [houdini, cgi, green screen, virtual production, rotoscoping, matchmove, matte painting, previs, particle simulation, lookdev, shotgrid, led volume, chroma key, set extension, photoreal, katana, creature effects, nuke compositing, cg rendering]
  buys: [render farm, vfx software]

- id: production-designer
  name: Production designer
  plural: production designers
  near: [costume-designer, interior-designer]
  titles: [production designer, set designer, scenic designer, set decorator, prop master, prop maker, scenic artist, stage designer, scenographer, scénographe, bühnenbildner, escenógrafo]
  areas: [set design]
  at:
    - { industries: [film-tv], titles: [art director, art department] }
  duty: design the sets and props of a production
  terms: [set build, set dressing, scale model, scenic painting, art department, set construction, prop making, model box, scenography, set decoration, vectorworks, period set, prop sourcing, stage set, immersive set, standby art, stage props, painted backdrop]

- id: casting-director
  name: Casting director
  plural: casting directors
  near: [talent-agent, film-producer]
  titles: [casting director, casting associate, casting assistant, casting producer, casting agent]
  at:
    - { industries: [film-tv, performing-arts, talent-agencies], titles: [casting] }
  duty: find and audition performers for roles
  terms: [audition, self tape, casting call, screen test, casting breakdown, street casting, chemistry read, extras casting, open casting, casting session, spotlight casting, actors access, attach talent, voice casting, background actors, find actors, lead casting, callback audition]

- id: talent-agent
  name: Talent agent
  plural: talent agents
  near: [casting-director, music-executive]
  titles: [talent agent, artist manager, music manager, band manager, booking agent, theatrical agent, model agent, sports agent, football agent, player agent, acting agent, voice agent]
  areas: [artist management, talent representation]
  at:
    - { industries: [talent-agencies], titles: [agent, manager, talent manager, booker, partner] }
  industries: [talent-agencies]
  duty: find work for their clients and agree the deals
  terms: [endorsement deal, booking fee, talent roster, represent actors, represent athletes, appearance fee, image rights, brand endorsement, artist career, signing talent, nil deal, player contract, management deal, literary and talent, talent management deal, artist roster, talent deal, seeking representation]

- id: actor
  name: Actor
  plural: actors
  near: [entertainer]
  titles: [actor, actress, voice actor, voice over artist, voiceover artist, voice artist, stunt performer, musical theatre performer, audiobook narrator, schauspieler, actriz, acteur, actrice, attore, attrice, schauspielerin, comédienne, ator, atriz, voiceover, voice talent]
  duty: play roles on stage, on screen or by voice
  terms: [audition, showreel, sag aftra, voiceover, screen acting, stage acting, shakespeare, self tape, voice over, meisner, drama school, guest star, motion capture, dubbing, musical theatre, narration, stunt work, acting role]

- id: entertainer
  name: Entertainer
  plural: entertainers
  near: [actor, musician]
  titles: [entertainer, comedian, stand up comedian, magician, live performer, circus artist, acrobat, puppeteer, drag artist, performing artist]
  duty: entertain live audiences
  terms: [cabaret, improv, live act, comedy club, close up magic, open mic, sketch comedy, juggling, aerial silks, burlesque, edinburgh fringe, mentalism, clowning, puppetry, party entertainment, corporate entertainment, ventriloquist, stand up comedy]

- id: dancer
  name: Dancer
  plural: dancers
  near: [entertainer]
  titles: [dancer, choreographer, ballet dancer, ballerina, dance teacher, dance instructor, ballet master, movement director, principal dancer, bailarina, bailarín, danseuse, danseur, tänzerin, chorégraphe, coreógrafo]
  duty: perform, create and teach dance
  terms: [ballet, choreography, contemporary dance, dance class, ballroom, pointe, tap dance, hip hop dance, salsa dancing, jazz dance, corps de ballet, dance company, first dance, flamenco, dance lesson, istd, dance studio, argentine tango]

- id: musician
  name: Musician
  plural: musicians
  near: [composer, music-producer]
  titles: [musician, singer, vocalist, singer songwriter, guitarist, pianist, violinist, cellist, drummer, bassist, saxophonist, organist, rapper, dj, recording artist, session musician, opera singer, orchestra conductor, choir director, musical director, music director, concertmaster, bandleader, musiker, musikerin, músico, musicien, musicienne, musicista, muzikant, cantante, chanteuse, sängerin]
  at:
    - { industries: [music, performing-arts], titles: [conductor, soloist] }
    - { industries: [music], titles: [artist] }
  industries: [music]
  duty: perform and record music
  terms: [live music, orchestra, album, recital, touring, jazz, chamber music, wedding band, session work, setlist, backing vocals, live band, dj set, concerto, guitar, choir, debut ep, live gig, symphony orchestra]
  buys: [musical instruments, studio time]

- id: composer
  name: Composer
  plural: composers
  near: [musician, music-producer]
  titles: [composer, songwriter, lyricist, film composer, music arranger, orchestrator, topliner, compositeur, komponist, compositore, componist]
  duty: write music for artists, stage and screen
  terms: [film score, songwriting, soundtrack, orchestration, jingle, scoring to picture, sibelius, production music, game music, theme tune, string arrangement, lyrics, original music, sonic branding, dorico, choral music, film underscore, topline writing]

- id: music-teacher
  name: Music teacher
  plural: music teachers
  is: teacher
  near: [musician]
  titles: [music teacher, piano teacher, guitar teacher, singing teacher, violin teacher, vocal coach, voice teacher, music tutor, band director, music instructor, musiklehrer, profesor de música, professeur de musique]
  at:
    - { industries: [schools], titles: [music, music director] }
  duty: teach people to sing and play
  terms: [music lesson, music theory, abrsm, sight reading, school choir, piano lesson, guitar lesson, singing lesson, suzuki method, kodaly, marching band, ear training, vocal technique, peripatetic, grade exam, concert band, violin lesson, learn piano]

- id: music-producer
  name: Music producer
  plural: music producers
  near: [sound-engineer, composer]
  titles: [music producer, record producer, beatmaker, beat maker, vocal producer]
  areas: [music production]
  at:
    - { industries: [music], titles: [producer] }
  industries: [music]
  duty: shape and record artists' music
  terms: [ableton, recording session, logic pro, demo track, beat making, fl studio, vocal production, remix, synth, cubase, produce an album, home studio, drum programming, record production, vocal tuning, studio session, drum sampling, stem mixing]
  buys: [audio plugins, sample packs, studio equipment]

- id: sound-engineer
  name: Sound engineer
  plural: sound engineers
  near: [music-producer, stage-technician]
  titles: [sound engineer, audio engineer, recording engineer, mixing engineer, mix engineer, mastering engineer, sound designer, sound mixer, sound recordist, sound editor, boom operator, foley artist, foh engineer, sound technician, tontechniker, toningenieur, ingénieur du son, técnico de sonido, tonmeister]
  areas: [sound design, audio production]
  at:
    - { industries: [music], titles: [engineer] }
  duty: record, mix and master sound
  terms: [pro tools, live sound, dolby atmos, location sound, foley, dialogue editing, audio post, monitor mix, pa system, dante, wwise, podcast editing, mic placement, line array, audio restoration, re recording, audio mixing, audio mastering]
  buys: [microphones, audio plugins, mixing consoles]

- id: music-executive
  name: Music executive
  plural: music executives
  near: [talent-agent, music-producer]
  titles: [music executive, label manager, record label executive, music publisher, music supervisor, a&r scout, label head]
  areas: [a&r, artists and repertoire, music publishing, sync licensing, music licensing, artist relations]
  at:
    - { industries: [music], titles: [sync, publisher, label] }
  industries: [music]
  duty: sign artists and license their music
  leads: decide which artists are signed and backed
  terms: [record deal, royalties, music catalogue, music rights, artist development, release campaign, playlisting, publishing deal, master rights, neighbouring rights, ascap, mechanical royalties, sync placement, signing artists, label services, music clearance, music distribution, sync deal]

- id: concert-promoter
  name: Concert promoter
  plural: concert promoters
  near: [event-planner, talent-agent]
  titles: [concert promoter, music promoter, gig promoter, talent buyer, festival booker, venue booker, tour manager, club promoter]
  at:
    - { industries: [music, festivals, venues], titles: [promoter, booker, programmer, programming] }
  duty: book acts and put on live shows
  terms: [artist booking, tour routing, ticket sales, live music, headliner, advancing shows, show settlement, artist rider, club night, support slot, booking bands, on sale date, door split, festival lineup, arena tour, artist guarantee, live entertainment, artist lineup]
  buys: [live acts, ticketing software, staging]

- id: theatre-director
  name: Theatre director
  plural: theatre directors
  near: [film-director, theatre-producer]
  titles: [theatre director, stage director, artistic director, opera director, theatre maker, metteur en scène, intendant, director de teatro]
  at:
    - { industries: [performing-arts], titles: [director, associate director, resident director] }
  industries: [performing-arts]
  duty: stage productions and direct their casts
  leads: choose the season and the artists in it
  terms: [rehearsal, new writing, season programming, devised theatre, directing plays, dramaturgy, table read, new play, fringe theatre, opera production, immersive theatre, rehearsal room, play development, physical theatre, stage blocking, theatre repertoire, ensemble theatre, stage revival]

- id: theatre-producer
  name: Theatre producer
  plural: theatre producers
  near: [theatre-director, film-producer]
  titles: [theatre producer, theatrical producer, broadway producer, arts administrator, arts manager, orchestra manager]
  areas: [arts administration, artistic planning]
  at:
    - { industries: [performing-arts], titles: [producer, executive producer, creative producer, general manager, company manager] }
  industries: [performing-arts]
  duty: fund, contract and tour live productions
  terms: [west end, broadway, touring production, arts council, box office, off broadway, recoupment, regional theatre, stage rights, commercial theatre, new musical, theatre investor, receiving house, subscription season, arts funding, edinburgh fringe, producing house, pantomime]
  buys: [stage rights, set construction]

- id: stage-technician
  name: Stage technician
  plural: stage technicians
  near: [sound-engineer, venue-manager]
  titles: [stage technician, stage manager, stagehand, theatre technician, lighting technician, lighting designer, av technician, audio visual technician, av engineer, roadie, broadcast engineer, broadcast technician, vision mixer, veranstaltungstechniker, av tech, av manager]
  areas: [audio visual, stage management, technical production]
  at:
    - { industries: [performing-arts, events, festivals], titles: [technical director, production manager, technician, technical manager] }
  duty: run the lights, staging and cues of live shows
  terms: [stage lighting, dmx, cue sheet, live streaming, grandma2, qlab, etc eos, prompt book, show calling, led wall, fly system, followspot, truss, vmix, outside broadcast, crestron, tech rehearsal, stage load in]
  buys: [lighting equipment, staging, av equipment]

- id: animator
  name: Animator
  plural: animators
  near: [motion-designer, vfx-artist, illustrator]
  titles: [animator, 3d animator, 2d animator, character animator, animation director, animation supervisor, 3d artist, 3d modeller, 3d modeler, character artist, rigging artist]
  areas: [animation]
  industries: [animation-vfx]
  duty: bring characters and scenes to life on screen
  terms: [character animation, keyframe, toon boom, stop motion, autodesk maya, blender, zbrush, animatic, lip sync, walk cycle, character rigging, motion capture, 3d modelling, cartoon, frame by frame, substance painter, animated short, texturing]
  buys: [animation software, render farm, drawing tablets]
