# Odległość Levenshteina: najmniej operacji zmieniających napis a w napis b.
# Wejście: dwa wiersze, a i b.
# Wyjście: odległość, a pod nią decyzje: = zostaw, Z zamień, U usuń, W wstaw.

KEEP = '='.freeze
REPLACE = 'Z'.freeze
DELETE = 'U'.freeze
INSERT = 'W'.freeze

# Zwraca odległość i ciąg decyzji, który ją osiąga.
def compute_levenshtein(a, b)
  targets = b.chars
  previous = (0..b.size).to_a
  # moves[i][j] to ostatnia decyzja dla prefiksów o długościach i oraz j.
  moves = [INSERT * (b.size + 1)]
  a.each_char.with_index(1) do |source, i|
    current = [i]
    row_moves = DELETE.dup
    targets.each.with_index(1) do |target, j|
      is_equal = source == target
      cost = previous[j - 1] + (is_equal ? 0 : 1)
      move = is_equal ? KEEP : REPLACE
      if previous[j] + 1 < cost
        cost = previous[j] + 1
        move = DELETE
      end
      if current[j - 1] + 1 < cost
        cost = current[j - 1] + 1
        move = INSERT
      end
      current << cost
      row_moves << move
    end
    moves << row_moves
    previous = current
  end
  [previous.last, trace_script(moves, a.size, b.size)]
end

def trace_script(moves, i, j)
  script = []
  until i.zero? && j.zero?
    move = moves[i][j]
    script << move
    # Wstawienie nie zużywa znaku z a, usunięcie nie zużywa znaku z b.
    i -= 1 unless move == INSERT
    j -= 1 unless move == DELETE
  end
  script.reverse.join
end

def main
  a, b = Array.new(2) { $stdin.gets(chomp: true) || '' }
  distance, script = compute_levenshtein(a, b)
  puts distance, script
end

main if __FILE__ == $PROGRAM_NAME
