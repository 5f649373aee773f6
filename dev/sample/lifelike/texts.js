// What a teacher writes about a student. Each sentence fits a student of any gender.

const STRONG = [
  'participa das conversas com interesse e sabe ouvir os colegas.',
  'entregou todas as atividades com capricho e dentro do prazo.',
  'argumenta com clareza e costuma puxar o trabalho do grupo.',
  'mostra autonomia para pesquisar e organizar as próprias ideias.',
  'relaciona os temas das aulas com a realidade do bairro.',
];

const GROWING = [
  'ainda fala pouco no grande grupo, mas contribui bem em duplas.',
  'realiza as propostas quando recebe orientação individual.',
  'começou o trimestre com tarefas em atraso e vem se organizando.',
  'tem boas ideias, embora nem sempre as registre por escrito.',
];

const PROGRESS = [
  'Seus registros ficaram mais completos ao longo das semanas.',
  'Já consegue dizer o que quer estudar e por quê.',
  'Na apresentação para a turma, falou com mais segurança.',
  'Soube rever a própria opinião depois do debate.',
  'Trouxe para a aula a entrevista que fez com a família.',
  'Ajudou a organizar a mostra de profissões.',
];

const ADVICE = [
  'O próximo passo é transformar os planos em metas com prazo.',
  'Recomendo manter uma rotina semanal de leitura.',
  'Vale procurar informações sobre os cursos técnicos da região.',
  'Pode avançar se revisar os textos antes de entregar.',
  'Combinamos retomar os objetivos no início do próximo trimestre.',
];

export function descriptiveText(random, student, level) {
  const [firstName] = (student.socialName ?? student.name).split(' ');
  return [firstName, ...[level > 0.75 ? STRONG : GROWING, PROGRESS, ADVICE].map(random.pick)].join(' ');
}

export const NOTES = [
  'Chegou no fim do primeiro período: o ônibus atrasou.',
  'Ajudou os colegas nos exercícios.',
  'Não trouxe o material.',
  'Saiu mais cedo, com autorização da direção.',
  'Pediu atividades extras.',
  'Não fez o tema. Conversar com a família.',
];

export const OVERRIDE_NOTE = 'Decisão do conselho de classe, pelo avanço ao longo do trimestre.';
