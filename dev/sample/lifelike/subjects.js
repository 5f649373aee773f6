// What is taught. The skills are invented: neither their codes nor their words are the BNCC's.

const list = (text) => text.split(/;\s+/);

const MATH = {
  name: 'Matemática',
  verbs: list('Resolver problemas do dia a dia com; Justificar conclusões sobre; Criar exemplos de'),
  activities:
    list(`introdução com exemplos no quadro; exercícios do livro; problemas em duplas; correção do tema;
    jogo em grupos; lista de exercícios; retomada das dúvidas; desafios de olimpíada; revisão no caderno`),
};

const SCIENCE = {
  verbs: list('Planejar um experimento sobre; Explicar situações que envolvem; Montar esquemas sobre'),
  activities: list(`aula expositiva e dialogada; experimento em grupos; leitura e mapa mental; vídeo e debate;
    exercícios em duplas; relatório do experimento; correção das questões; situações do cotidiano`),
};

const SUBJECTS = {
  math7: {
    ...MATH,
    code: 'MAT7',
    grade: '7º ano',
    topics: `múltiplos e divisores; números inteiros; operações com inteiros; frações; números decimais; porcentagem;
      razão e proporção; expressões algébricas; equações do 1º grau; ângulos; triângulos; área e perímetro;
      média e gráficos; probabilidade`,
  },
  math8: {
    ...MATH,
    code: 'MAT8',
    grade: '8º ano',
    topics: `potências; notação científica; raízes; dízimas periódicas; monômios e polinômios; produtos notáveis;
      fatoração; equações com duas incógnitas; sistemas de equações; quadriláteros; círculo e circunferência;
      volume e capacidade; contagem; pesquisa por amostra`,
  },
  math1: {
    ...MATH,
    code: 'MAT1',
    grade: '1º ano',
    topics: `conjuntos numéricos; intervalos; noção de função; função afim; inequações; função quadrática;
      máximos e mínimos; função exponencial; logaritmos; progressão aritmética; progressão geométrica;
      juros compostos; semelhança de triângulos; razões trigonométricas`,
  },
  science6: {
    ...SCIENCE,
    name: 'Ciências',
    code: 'CIE6',
    grade: '6º ano',
    topics: `misturas; separação de materiais; tratamento da água; células; sistema nervoso; visão e lentes;
      ossos e músculos; camadas da Terra; rochas e fósseis; solos do Pampa; movimentos da Terra`,
  },
  physics1: {
    ...SCIENCE,
    name: 'Física',
    code: 'FIS1',
    grade: '1º ano',
    topics: `grandezas e unidades; velocidade média; movimento uniforme; aceleração; queda livre; vetores;
      leis de Newton; força de atrito; trabalho e potência; energia mecânica; gravitação`,
  },
  physics2: {
    ...SCIENCE,
    name: 'Física',
    code: 'FIS2',
    grade: '2º ano',
    topics: `escalas de temperatura; dilatação térmica; calor específico; mudanças de estado; propagação do calor;
      gases; máquinas térmicas; ondas; som; reflexão da luz; refração e lentes`,
  },
  // With no `verbs` it has no skills, as when a school system sends none.
  lifePlan: {
    name: 'Projeto de Vida',
    code: 'PDV3',
    grade: '3º ano',
    activities: list(`roda de conversa; escrita no diário; dinâmica em grupos; conversa com ex-alunos;
      pesquisa orientada; apresentação para a turma`),
    topics: `minha história; valores e escolhas; hábitos de estudo; profissões da região; ENEM e ensino técnico;
      currículo e entrevista; orçamento pessoal; ação na comunidade; metas para o futuro`,
  },
};

/** A subject with its component row, and its topics in the order taught, each with its skill's code. */
export function subjectNamed(key) {
  const { name, code, grade, verbs, activities, topics } = SUBJECTS[key];
  const skills = list(topics).map((topic, index) => ({
    topic,
    code: verbs && `EX-${code}-${String(index + 1).padStart(2, '0')}`,
    text: verbs && `${verbs[index % verbs.length]} ${topic}.`,
  }));
  return {
    grade,
    activities,
    topics: skills.map(({ topic, code }) => ({ name: topic, skill: code })),
    component: {
      id: code.toLowerCase(),
      name,
      curriculumBase: 'Base curricular de exemplo',
      ...(verbs && { skills: skills.map(({ code, text }) => ({ code, text })) }),
    },
  };
}
