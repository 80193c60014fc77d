' Bit parzystości: zabezpiecza i sprawdza wiersze oraz kolumny bloku bitów.
' Wejście: r, potem r słów danych i r + 1 wierszy odebranego bloku.
' Wyjście: blok do wysłania, potem nieparzyste wiersze i kolumny odebranego.
Option Strict On

Imports System
Imports System.Linq

Module Program
    Function ComputeParity(bits As String) As Integer
        Dim parity As Integer = 0
        ' Każda jedynka odwraca wynik, a zero go nie zmienia.
        For Each bit As Char In bits
            parity = parity Xor If(bit = "1"c, 1, 0)
        Next
        Return parity
    End Function

    Function GetColumns(rows As String()) As String()
        Return (From j In Enumerable.Range(0, rows(0).Length)
                Let bits = rows.Select(Function(row) row(j))
                Select New String(bits.ToArray())).ToArray()
    End Function

    Function EncodeBlock(words As String()) As String()
        Dim rows As String() = Array.ConvertAll(
            words, Function(word) word & ComputeParity(word).ToString())
        ' Ostatni wiersz obejmuje też kolumnę dopisanych bitów.
        Dim parityRow As String =
            String.Concat(GetColumns(rows).Select(AddressOf ComputeParity))
        Return rows.Append(parityRow).ToArray()
    End Function

    Function FindOddIndexes(words As String()) As Integer()
        Return (From i In Enumerable.Range(0, words.Length)
                Where ComputeParity(words(i)) = 1).ToArray()
    End Function

    Function ReadBlock(rowCount As Integer) As String()
        Dim rows(rowCount - 1) As String
        For i As Integer = 0 To rowCount - 1
            rows(i) = Console.ReadLine().Trim()
        Next
        Return rows
    End Function

    Sub PrintIndexes(indexes As Integer())
        Console.WriteLine(If(indexes.Any(), String.Join(" ", indexes), "BRAK"))
    End Sub

    Sub Main()
        Dim wordCount As Integer = Integer.Parse(Console.ReadLine())
        For Each row As String In EncodeBlock(ReadBlock(wordCount))
            Console.WriteLine(row)
        Next
        Dim received As String() = ReadBlock(wordCount + 1)
        PrintIndexes(FindOddIndexes(received))
        PrintIndexes(FindOddIndexes(GetColumns(received)))
    End Sub
End Module
