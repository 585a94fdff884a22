# Books, their authors and translation.

- id: writer
  name: Writer
  plural: writers
  near: [journalist, editor]
  titles: [writer, freelance writer, professional writer]
  duty: write for publication or for clients
  terms: [writing, storytelling, drafting, long form, essays]

- id: author
  name: Author
  plural: authors
  is: writer
  near: [ghostwriter]
  titles: [author, novelist, poet, biographer, memoirist, essayist, book author, children's author, childrens author, bestselling author, published author, fiction writer, co-author]
  duty: write books and see them into print
  terms: [manuscript, novel, book deal, self publishing, memoir, book launch]

- id: ghostwriter
  name: Ghostwriter
  plural: ghostwriters
  is: writer
  near: [author]
  titles: [ghostwriter, ghost writer, book coach, writing coach, book collaborator]
  areas: [ghostwriting]
  duty: write or shape books in other people's voices
  terms: [book proposal, business book, memoir writing, ghostwritten, book outline]

- id: literary-agent
  name: Literary agent
  plural: literary agents
  near: [book-editor, rights-manager]
  titles: [literary agent, book agent, authors agent, literary scout, literary manager]
  at:
    - { industries: [book-publishing], titles: [agent, scout] }
  duty: pick authors and sell their books to publishers
  terms: [query letter, book proposal, book deal, literary representation, book advance, manuscript submission]

- id: book-editor
  name: Book editor
  plural: book editors
  is: editor
  near: [literary-agent, publisher]
  titles: [book editor, acquisitions editor, acquiring editor, commissioning editor, developmental editor, fiction editor, nonfiction editor, children's editor, manuscript editor]
  at:
    - industries: [book-publishing]
      titles: [editor, executive editor, managing editor, editorial director, editorial assistant]
      heads: [editor in chief]
      areas: [editorial]
  industries: [book-publishing]
  duty: acquire books and edit them with their authors
  leads: decide which books the house takes on
  terms: [manuscript, structural edit, book acquisition, imprint, slush pile]

- id: publisher
  name: Publisher
  plural: publishers
  near: [book-editor, editor]
  titles: [publisher, book publisher, magazine publisher, publishing director, group publisher, journal publisher, verleger]
  areas: [publishing]
  duty: run a list or title as a business
  leads: decide what to publish and how much to invest
  terms: [print run, backlist, book distribution, circulation, subscription revenue]
  buys: [book printing, cover design, audiobook production, typesetting]

- id: rights-manager
  name: Rights manager
  plural: rights managers
  near: [literary-agent, ip-lawyer]
  titles: [rights manager, rights agent, permissions editor, licensing manager, licensing agent, licensing director]
  areas: [foreign rights, subsidiary rights, rights and permissions, brand licensing, content licensing, royalties]
  at:
    - { industries: [book-publishing], areas: [rights] }
  duty: license works and brands to other companies
  terms: [translation rights, licensing deal, book fair, royalty rate, territory rights]

- id: copy-editor
  name: Copy editor
  plural: copy editors
  is: editor
  titles: [copy editor, copyeditor, proofreader, proof reader, sub-editor, subeditor, line editor, production editor, indexer, copy chief]
  areas: [copyediting, proofreading]
  duty: correct and polish text before it is published
  terms: [line editing, style guide, grammar, page proofs, chicago manual]

- id: translator
  name: Translator
  plural: translators
  near: [interpreter, localisation]
  titles: [translator, literary translator, certified translator, sworn translator, legal translator, technical translator, medical translator, subtitler, linguist, traducteur, traductrice, traductor, übersetzer]
  areas: [translation]
  duty: carry written text from one language to another
  terms: [certified translation, transcreation, subtitling, trados, post editing]

- id: interpreter
  name: Interpreter
  plural: interpreters
  near: [translator]
  titles: [interpreter, conference interpreter, court interpreter, medical interpreter, sign language interpreter]
  areas: [interpreting]
  duty: translate speech live between languages
  terms: [simultaneous interpreting, consecutive interpreting, sign language, asl, bsl]

- id: localisation
  name: Localisation manager
  plural: localisation managers
  near: [translator]
  titles: [localisation manager, localisation engineer]
  areas: [localisation, l10n, internationalisation, language services]
  duty: adapt products for other languages and markets
  leads: choose translation vendors and tools
  terms: [translation memory, i18n, multilingual content, linguistic qa, translation workflow]
  buys: [translation services, translation software]
