// Minimaks z cięciami alfa-beta: rozwiązuje pozycje w kółku i krzyżyku.
// Wejście: q, a potem q plansz, każda jako dziewięć znaków X, O lub kropek.
// Wyjście: dla każdej planszy wartość pozycji i najlepsze pole albo -1.
using System;
using System.Linq;

readonly record struct Choice(int Value, int Cell);

static class Program
{
    const char Empty = '.';
    // Wyniki to -1, 0 i 1, więc dwójka zastępuje nieskończoność.
    const int InfiniteValue = 2;

    static readonly int[,] Lines = {
        { 0, 1, 2 }, { 3, 4, 5 }, { 6, 7, 8 }, { 0, 3, 6 },
        { 1, 4, 7 }, { 2, 5, 8 }, { 0, 4, 8 }, { 2, 4, 6 },
    };

    static int EvaluateBoard(char[] board)
    {
        for (int i = 0; i < Lines.GetLength(0); i++)
        {
            char mark = board[Lines[i, 0]];
            if (mark != Empty && mark == board[Lines[i, 1]] &&
                mark == board[Lines[i, 2]])
            {
                return mark == 'X' ? 1 : -1;
            }
        }
        return 0;
    }

    static Choice Minimax(char[] board, bool isMaxTurn, int alpha, int beta)
    {
        int score = EvaluateBoard(board);
        if (score != 0 || !board.Contains(Empty))
        {
            return new Choice(score, -1);
        }
        var best = new Choice(isMaxTurn ? -InfiniteValue : InfiniteValue, -1);
        for (int cell = 0; cell < board.Length; cell++)
        {
            if (board[cell] != Empty)
            {
                continue;
            }
            board[cell] = isMaxTurn ? 'X' : 'O';
            int value = Minimax(board, !isMaxTurn, alpha, beta).Value;
            board[cell] = Empty;
            // Nierówności są ostre: równy wynik może być tylko ograniczeniem.
            if (isMaxTurn && value > best.Value)
            {
                best = new Choice(value, cell);
                alpha = Math.Max(alpha, value);
            }
            else if (!isMaxTurn && value < best.Value)
            {
                best = new Choice(value, cell);
                beta = Math.Min(beta, value);
            }
            // Cięcie: przeciwnik ma wyżej co najmniej równie dobry ruch.
            if (alpha >= beta)
            {
                break;
            }
        }
        return best;
    }

    static void Main()
    {
        int q = int.Parse(Console.ReadLine() ?? "");
        for (int i = 0; i < q; i++)
        {
            char[] board = (Console.ReadLine() ?? "").Trim().ToCharArray();
            bool isMaxTurn = board.Count(mark => mark == Empty) % 2 == 1;
            var best = Minimax(board, isMaxTurn, -InfiniteValue, InfiniteValue);
            Console.WriteLine($"{best.Value} {best.Cell}");
        }
    }
}
