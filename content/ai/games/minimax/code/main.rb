# Minimaks z cięciami alfa-beta: rozwiązuje pozycje w kółku i krzyżyku.
# Wejście: q, a potem q plansz, każda jako dziewięć znaków X, O lub kropek.
# Wyjście: dla każdej planszy wartość pozycji i najlepsze pole albo -1.

EMPTY = '.'.freeze
LINES = [
  [0, 1, 2], [3, 4, 5], [6, 7, 8], [0, 3, 6],
  [1, 4, 7], [2, 5, 8], [0, 4, 8], [2, 4, 6]
].freeze

Choice = Struct.new(:value, :cell)

def evaluate_board(board)
  LINES.each do |a, b, c|
    mark = board[a]
    next unless mark != EMPTY && mark == board[b] && mark == board[c]

    return mark == 'X' ? 1 : -1
  end
  0
end

def minimax(board, is_max_turn, alpha, beta)
  score = evaluate_board(board)
  return Choice.new(score, -1) if score != 0 || !board.include?(EMPTY)

  best = Choice.new(is_max_turn ? -Float::INFINITY : Float::INFINITY, -1)
  board.each_index do |cell|
    next unless board[cell] == EMPTY

    board[cell] = is_max_turn ? 'X' : 'O'
    value = minimax(board, !is_max_turn, alpha, beta).value
    board[cell] = EMPTY
    # Nierówności są ostre, bo równy wynik może być tylko ograniczeniem.
    if is_max_turn && value > best.value
      best = Choice.new(value, cell)
      alpha = [alpha, value].max
    elsif !is_max_turn && value < best.value
      best = Choice.new(value, cell)
      beta = [beta, value].min
    end
    # Cięcie: przeciwnik ma wyżej co najmniej równie dobry ruch.
    break if alpha >= beta
  end
  best
end

def main
  $stdin.read.split.drop(1).each do |position|
    board = position.chars
    is_max_turn = board.count(EMPTY).odd?
    best = minimax(board, is_max_turn, -Float::INFINITY, Float::INFINITY)
    puts "#{best.value} #{best.cell}"
  end
end

main if __FILE__ == $PROGRAM_NAME
