# Algorytm Needlemana-Wunscha: najlepsze globalne dopasowanie sekwencji.
# Wejście: punkty za zgodność, niezgodność i przerwę, potem wiersze a i b.
# Wyjście: ocena, a pod nią dwa wiersze dopasowania.

Scoring = Struct.new(:match, :mismatch, :gap) do
  def score_pair(x, y)
    x == y ? match : mismatch
  end
end

# Pole [i][j] to najwyższa ocena dla prefiksów o długościach i oraz j.
def compute_scores(a, b, scoring)
  gap = scoring.gap
  scores = [Array.new(b.size + 1) { |j| j * gap }]
  a.each_char.with_index(1) do |x, i|
    above = scores.last
    row = [i * gap]
    b.each_char.with_index(1) do |y, j|
      diagonal = above[j - 1] + scoring.score_pair(x, y)
      row << [diagonal, above[j] + gap, row[j - 1] + gap].max
    end
    scores << row
  end
  scores
end

# Zwraca ocenę oraz górny i dolny wiersz dopasowania.
def align_needleman_wunsch(a, b, scoring)
  scores = compute_scores(a, b, scoring)
  columns = []
  i = a.size
  j = b.size
  # Kolumny powstają od końca. Na brzegu tabeli zostają już tylko przerwy.
  until i.zero? && j.zero?
    score = scores[i][j]
    if i.positive? && j.positive? &&
       score == scores[i - 1][j - 1] + scoring.score_pair(a[i - 1], b[j - 1])
      i -= 1
      j -= 1
      columns.unshift([a[i], b[j]])
    elsif i.positive? && score == scores[i - 1][j] + scoring.gap
      i -= 1
      columns.unshift([a[i], '-'])
    else
      j -= 1
      columns.unshift(['-', b[j]])
    end
  end
  [scores.last.last, columns.map(&:first).join, columns.map(&:last).join]
end

def main
  header, a, b = Array.new(3) { $stdin.gets(chomp: true) || '' }
  scoring = Scoring.new(*header.split.map(&:to_i))
  puts align_needleman_wunsch(a, b, scoring)
end

main if __FILE__ == $PROGRAM_NAME
