# Books, their authors and translation.

- id: writer
  name: Writer
  plural: writers
  near: [journalist, editor, copywriter, content-marketing]
  titles: [writer, freelance writer, professional writer]
  duty: write for publication or for clients
  terms: [long form, essays, creative writing, freelance writing, personal essay, short story, narrative nonfiction, writing articles, literary magazine, writing residency, first draft, prose, mfa, writing workshop, commissioned pieces, published work, longform writing, wordsmith, scrivener, writing samples]

- id: author
  name: Author
  plural: authors
  is: writer
  near: [ghostwriter]
  titles: [author, novelist, poet, biographer, memoirist, essayist, book author, children's author, childrens author, bestselling author, published author, fiction writer, co-author, auteur, autor, autorin, écrivain, escritor, escritora]
  duty: write books and see them into print
  terms: [manuscript, book deal, self publishing, memoir, book launch, debut novel, writing a book, wrote a book, book tour, book signing, kindle direct publishing, kdp, bestseller, poetry collection, picture book, young adult fiction, crime fiction, romance novel, nonfiction book, literary fiction, book series]
  buys: [book editing, cover design, book publicity, audiobook production]

- id: ghostwriter
  name: Ghostwriter
  plural: ghostwriters
  is: writer
  near: [author, book-editor, speechwriter, copywriter]
  titles: [ghostwriter, ghost writer, book coach, writing coach, book collaborator]
  areas: [ghostwriting]
  duty: write or shape books in other people's voices
  terms: [book proposal, business book, memoir writing, ghostwritten, book outline, write my book, ghostwrite, autobiography, life story, as told to, thought leadership book, co-writing, chapter drafts, book coaching, bylined articles, linkedin ghostwriting, sample chapters, author interviews, family history book, founder memoir]

- id: literary-agent
  name: Literary agent
  plural: literary agents
  near: [book-editor, rights-manager]
  titles: [literary agent, book agent, authors agent, literary scout, literary manager]
  at:
    - { industries: [book-publishing], titles: [agent, scout] }
  duty: pick authors and sell their books to publishers
  terms: [query letter, book proposal, book deal, literary representation, book advance, manuscript submission, represents authors, representing writers, getting published, finding a publisher, publishing contract, book auction, debut authors, querying, author list, publishers marketplace, manuscript wish list, selling manuscripts, literary agency, submission list, unsolicited manuscripts]

- id: book-editor
  name: Book editor
  plural: book editors
  is: editor
  near: [literary-agent, publisher, ghostwriter, copy-editor]
  titles: [book editor, acquisitions editor, acquiring editor, commissioning editor, developmental editor, fiction editor, nonfiction editor, children's editor, manuscript editor, lektor, lektorin]
  at:
    - industries: [book-publishing]
      titles: [editor, executive editor, managing editor, editorial director, editorial assistant]
      heads: [editor in chief]
      areas: [editorial]
  industries: [book-publishing]
  duty: acquire books and edit them with their authors
  leads: decide which books the house takes on
  terms: [manuscript, structural edit, book acquisition, imprint, slush pile, developmental editing, acquiring books, editorial letter, manuscript assessment, frontlist, commissioning books, author relationships, book editing, edit my book, literary fiction, trade nonfiction, jacket copy, acquisitions meeting, manuscript critique, publishing list]

- id: publisher
  name: Publisher
  plural: publishers
  near: [book-editor, editor]
  titles: [publisher, book publisher, magazine publisher, publishing director, group publisher, journal publisher, verleger, éditeur]
  areas: [publishing]
  industries: [book-publishing]
  duty: run a list or title as a business
  leads: decide what to publish and how much to invest
  terms: [print run, backlist, book distribution, isbn, frontlist, imprint, publishing programme, independent press, small press, print on demand, ingram, book trade, publishing house, ebook, open access journals, hybrid publishing, publish my book, trade publishing, academic publishing, paid circulation]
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
  terms: [translation rights, licensing deal, book fair, royalty rate, territory rights, co-edition, audio rights, film rights, serial rights, permissions clearance, sub-agent, rights guide, licensee, character licensing, royalty statement, minimum guarantee, merchandising rights, frankfurt book fair, licensing expo, selling rights]

- id: copy-editor
  name: Copy editor
  plural: copy editors
  is: editor
  titles: [copy editor, copyeditor, proofreader, proof reader, sub-editor, subeditor, line editor, production editor, indexer, copy chief]
  areas: [copyediting, proofreading]
  duty: correct and polish text before it is published
  terms: [line editing, style guide, page proofs, chicago manual, proofread, copyedit, ap style, style sheet, punctuation, typos, track changes, ciep, fact checking, academic editing, book index, galley proofs, house style, final proof, language editing, subbing]

- id: translator
  name: Translator
  plural: translators
  near: [interpreter, localisation]
  titles: [translator, literary translator, certified translator, sworn translator, legal translator, technical translator, medical translator, subtitler, linguist, traducteur, traductrice, traductor, übersetzer, traductora, übersetzerin, tradutor, traduttore]
  areas: [translation]
  industries: [translation]
  duty: carry written text from one language to another
  terms: [certified translation, transcreation, subtitling, trados, post editing, translate documents, document translation, memoq, cat tools, source text, target language, language pair, sworn translation, back translation, literary translation, legal translation, mtpe, ata certified, translating, technical translation, into english]

- id: interpreter
  name: Interpreter
  plural: interpreters
  near: [translator]
  titles: [interpreter, conference interpreter, court interpreter, medical interpreter, sign language interpreter, dolmetscher, interprète]
  areas: [interpreting]
  industries: [translation]
  duty: translate speech live between languages
  terms: [simultaneous interpreting, consecutive interpreting, sign language, asl, bsl, whispered interpreting, liaison interpreting, remote interpreting, court interpreting, medical interpreting, community interpreting, conference interpreting, sight translation, interpreting booth, aiic, dpsi, naati, auslan, telephone interpreting, language access]

- id: localisation
  name: Localisation manager
  plural: localisation managers
  near: [translator]
  titles: [localisation manager, localisation engineer]
  areas: [localisation, l10n, internationalisation, language services]
  industries: [translation]
  duty: adapt products for other languages and markets
  leads: choose translation vendors and tools
  terms: [translation memory, i18n, multilingual content, linguistic qa, translation workflow, crowdin, lokalise, smartling, xliff, termbase, locale, string translation, lqa, language vendors, machine translation, software localisation, app localisation, website translation, dubbing, pseudo localisation]
  buys: [translation services, translation software]
