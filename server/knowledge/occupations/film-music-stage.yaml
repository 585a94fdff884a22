# Film, television, music and live performance.
- id: film-producer
  name: Film producer
  plural: film producers
  near: [film-director, production-coordinator]
  titles: [film producer, producer, tv producer, television producer, executive producer, line producer, associate producer, co producer, series producer, documentary producer, movie producer, animation producer, development producer, supervising producer, film executive, studio executive]
  areas: [film production, tv production, physical production]
  at:
    - { industries: [film-tv], titles: [creative producer, head of production, production executive, development executive, head of development, development, scripted, unscripted, ep] }
  duty: raise the money and crew to get productions made
  leads: choose which projects get made and who makes them
  terms: [film financing, greenlight, co production, production budget, feature film, film tax credit, documentary]
  buys: [scripts, post production, camera rental, locations, production insurance]

- id: film-director
  name: Film director
  plural: film directors
  near: [film-producer, cinematographer]
  titles: [film director, filmmaker, film maker, movie director, tv director, television director, documentary director, documentary filmmaker, music video director, writer director, réalisateur, regisseur]
  at:
    - { industries: [film-tv], titles: [director, commercials director, series director] }
  industries: [film-tv]
  duty: direct the cast and camera to tell a story
  terms: [directing, short film, feature film, shot list, film festival, documentary]

- id: screenwriter
  name: Screenwriter
  plural: screenwriters
  near: [film-director, film-producer]
  titles: [screenwriter, scriptwriter, script writer, tv writer, television writer, showrunner, script editor, story editor, playwright, dramaturg, script consultant]
  at:
    - { industries: [film-tv], titles: [writer, staff writer] }
  duty: write scripts for the screen or the stage
  terms: [screenplay, writers room, spec script, pilot script, script coverage]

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
  terms: [distribution deal, theatrical release, streaming rights, minimum guarantee, film market]
  buys: [films, documentaries, tv formats]

- id: production-coordinator
  name: Production coordinator
  plural: production coordinators
  near: [film-producer]
  titles: [production coordinator, unit production manager, first assistant director, 1st ad, 2nd ad, location manager, location scout, script supervisor, production secretary]
  at:
    - { industries: [film-tv, broadcasting], titles: [production manager, production assistant, assistant director, runner, floor manager] }
  duty: schedule shoots and organise crews and locations
  terms: [call sheet, shooting schedule, filming permit, crew booking, location scouting]

- id: cinematographer
  name: Cinematographer
  plural: cinematographers
  near: [film-director, videographer]
  titles: [cinematographer, director of photography, dop, camera operator, cameraman, camera assistant, focus puller, steadicam operator, gaffer, key grip, best boy]
  at:
    - { industries: [film-tv], titles: [dp, grip, dit, camera] }
  duty: light and shoot films and programmes
  terms: [cinematography, arri, cine lens, film lighting, camera rig]
  buys: [cameras, lenses, lighting equipment]

- id: videographer
  name: Videographer
  plural: videographers
  near: [cinematographer, film-editor, photographer]
  titles: [videographer, video producer, wedding videographer, multimedia producer, video director]
  areas: [video production, videography]
  duty: shoot and edit video for clients
  terms: [corporate video, promo video, explainer video, brand film, b roll]

- id: film-editor
  name: Film editor
  plural: film editors
  near: [videographer]
  titles: [film editor, video editor, offline editor, colourist, post production supervisor, post producer, trailer editor]
  areas: [post production]
  at:
    - { industries: [film-tv], titles: [editor, assistant editor] }
  duty: cut and finish footage
  terms: [avid, premiere pro, davinci resolve, colour grading, rough cut]
  buys: [editing software, media storage]

- id: vfx-artist
  name: VFX artist
  plural: VFX artists
  near: [film-editor, visual-artist]
  titles: [vfx artist, visual effects artist, vfx supervisor, vfx producer, compositor, cg supervisor, cg artist, fx artist, matte painter, matchmove artist, roto artist, lighting artist]
  areas: [vfx, visual effects, compositing]
  at:
    - { industries: [animation-vfx], titles: [artist, technical director, td, rigger, supervisor, modeller, modeler] }
  duty: create digital effects for the screen
  terms: [nuke, houdini, cgi, green screen, virtual production, rendering]

- id: production-designer
  name: Production designer
  plural: production designers
  near: [costume-designer, interior-designer]
  titles: [production designer, set designer, scenic designer, set decorator, prop master, prop maker, scenic artist, stage designer, scenographer]
  areas: [set design]
  at:
    - { industries: [film-tv], titles: [art director, art department] }
  duty: design the sets and props of a production
  terms: [set build, props, set dressing, scale model, scenic painting]

- id: casting-director
  name: Casting director
  plural: casting directors
  near: [talent-agent, film-producer]
  titles: [casting director, casting associate, casting assistant, casting producer, casting agent]
  at:
    - { industries: [film-tv, performing-arts, talent-agencies], titles: [casting] }
  duty: find and audition performers for roles
  terms: [audition, self tape, casting call, callback, screen test]

- id: talent-agent
  name: Talent agent
  plural: talent agents
  near: [casting-director, music-executive]
  titles: [talent agent, artist manager, music manager, band manager, booking agent, theatrical agent, model agent, sports agent, football agent, player agent, acting agent, voice agent]
  areas: [artist management, talent representation]
  at:
    - { industries: [talent-agencies], titles: [agent, manager, talent manager, booker, partner] }
  duty: find work for their clients and agree the deals
  terms: [representation, client roster, endorsement deal, booking fee, deal negotiation]

- id: actor
  name: Actor
  plural: actors
  near: [entertainer]
  titles: [actor, actress, voice actor, voice over artist, voiceover artist, voice artist, stunt performer, musical theatre performer, audiobook narrator, schauspieler]
  duty: play roles on stage, on screen or by voice
  terms: [acting, audition, showreel, sag aftra, voiceover]

- id: entertainer
  name: Entertainer
  plural: entertainers
  near: [actor, musician]
  titles: [entertainer, comedian, stand up comedian, magician, live performer, circus artist, acrobat, puppeteer, drag artist, performing artist]
  duty: entertain live audiences
  terms: [stand up, cabaret, improv, live act, comedy club]

- id: dancer
  name: Dancer
  plural: dancers
  near: [entertainer]
  titles: [dancer, choreographer, ballet dancer, ballerina, dance teacher, dance instructor, ballet master, movement director, principal dancer]
  duty: perform, create and teach dance
  terms: [ballet, choreography, contemporary dance, dance class, ballroom]

- id: musician
  name: Musician
  plural: musicians
  near: [composer, music-producer]
  titles: [musician, singer, vocalist, singer songwriter, guitarist, pianist, violinist, cellist, drummer, bassist, saxophonist, organist, rapper, dj, recording artist, session musician, opera singer, orchestra conductor, choir director, musical director, music director, concertmaster, bandleader]
  at:
    - { industries: [music, performing-arts], titles: [conductor, soloist] }
    - { industries: [music], titles: [artist] }
  duty: perform and record music
  terms: [gig, live music, orchestra, album, recital, touring]

- id: composer
  name: Composer
  plural: composers
  near: [musician, music-producer]
  titles: [composer, songwriter, lyricist, film composer, music arranger, orchestrator, topliner]
  duty: write music for artists, stage and screen
  terms: [film score, songwriting, soundtrack, orchestration, jingle]

- id: music-teacher
  name: Music teacher
  plural: music teachers
  is: teacher
  near: [musician]
  titles: [music teacher, piano teacher, guitar teacher, singing teacher, violin teacher, vocal coach, voice teacher, music tutor, band director, music instructor]
  at:
    - { industries: [schools], titles: [music, music director] }
  duty: teach people to sing and play
  terms: [music lesson, music theory, abrsm, sight reading, school choir]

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
  terms: [ableton, recording session, logic pro, demo track, sampling]

- id: sound-engineer
  name: Sound engineer
  plural: sound engineers
  near: [music-producer, stage-technician]
  titles: [sound engineer, audio engineer, recording engineer, mixing engineer, mix engineer, mastering engineer, sound designer, sound mixer, sound recordist, sound editor, boom operator, foley artist, foh engineer, sound technician]
  areas: [sound design, audio production]
  at:
    - { industries: [music], titles: [engineer] }
  duty: record, mix and master sound
  terms: [pro tools, mixing, mastering, live sound, dolby atmos]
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
  terms: [record deal, royalties, sync, music catalogue, music rights]

- id: concert-promoter
  name: Concert promoter
  plural: concert promoters
  near: [event-planner, talent-agent]
  titles: [concert promoter, music promoter, gig promoter, talent buyer, festival booker, venue booker, tour manager, club promoter]
  at:
    - { industries: [music, festivals, venues], titles: [promoter, booker, programmer, programming] }
  duty: book acts and put on live shows
  terms: [lineup, artist booking, tour routing, ticket sales, live music]
  buys: [live acts, ticketing software, staging]

- id: theatre-director
  name: Theatre director
  plural: theatre directors
  near: [film-director, theatre-producer]
  titles: [theatre director, stage director, artistic director, opera director, theatre maker]
  at:
    - { industries: [performing-arts], titles: [director, associate director, resident director] }
  duty: stage productions and direct their casts
  leads: choose the season and the artists in it
  terms: [rehearsal, new writing, season programming, staging, repertoire]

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
  terms: [west end, broadway, touring production, arts council, box office]

- id: stage-technician
  name: Stage technician
  plural: stage technicians
  near: [sound-engineer, venue-manager]
  titles: [stage technician, stage manager, stagehand, theatre technician, lighting technician, lighting designer, av technician, audio visual technician, av engineer, roadie, broadcast engineer, broadcast technician, vision mixer]
  areas: [audio visual, stage management, technical production]
  at:
    - { industries: [performing-arts, events, festivals], titles: [technical director, production manager, technician, technical manager] }
  duty: run the lights, staging and cues of live shows
  terms: [stage lighting, dmx, load in, cue sheet, live streaming]
  buys: [lighting equipment, staging, av equipment]
