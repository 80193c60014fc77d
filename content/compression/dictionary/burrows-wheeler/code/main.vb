' Transformata Burrowsa-Wheelera i transformata odwrotna.
' Wejście: jeden wiersz znaków ASCII.
' Wyjście: ostatnia kolumna, numer wiersza z oryginałem, odtworzony tekst.
Option Strict On

Imports System
Imports System.Linq
Imports System.Text
Imports Microsoft.VisualBasic

Module Program
    ' Zwraca początki posortowanych przesunięć; przy remisie rosnąco.
    Function SortRotations(text As String) As Integer()
        Dim n = text.Length
        Dim order = Enumerable.Range(0, n).ToArray()
        Dim rank = text.Select(Function(symbol) AscW(symbol)).ToArray()
        Dim keys(n - 1) As (Integer, Integer)
        Dim h = 1
        While h < n
            ' Z rang fragmentów długości h powstają rangi dla długości 2h.
            For i = 0 To n - 1
                keys(i) = (rank(i), rank((i + h) Mod n))
            Next
            order = order.OrderBy(Function(start) keys(start)).ToArray()
            rank(order(0)) = 0
            For j = 1 To n - 1
                Dim isTie = keys(order(j)).Equals(keys(order(j - 1)))
                rank(order(j)) = rank(order(j - 1)) + If(isTie, 0, 1)
            Next
            h *= 2
        End While
        Return order
    End Function

    Function EncodeBwt(
        text As String
    ) As (LastColumn As String, PrimaryIndex As Integer)
        Dim n = text.Length
        If n = 0 Then Return ("", 0)
        Dim order = SortRotations(text)
        Dim symbols = order.Select(Function(start) text((start + n - 1) Mod n))
        Return (New String(symbols.ToArray()), Array.IndexOf(order, 0))
    End Function

    Function DecodeBwt(lastColumn As String, primaryIndex As Integer) As String
        ' Grupowanie zachowuje kolejność wierszy o równych znakach.
        Dim nextRows = Enumerable.Range(0, lastColumn.Length).
            GroupBy(Function(j) lastColumn(j)).
            OrderBy(Function(bucket) bucket.Key).
            SelectMany(Function(bucket) bucket).
            ToArray()

        Dim text As New StringBuilder()
        Dim row = primaryIndex
        While text.Length < lastColumn.Length
            row = nextRows(row)
            text.Append(lastColumn(row))
        End While
        Return text.ToString()
    End Function

    Sub Main()
        Dim result = EncodeBwt(If(Console.ReadLine(), ""))
        Console.WriteLine(result.LastColumn)
        Console.WriteLine(result.PrimaryIndex)
        Console.WriteLine(DecodeBwt(result.LastColumn, result.PrimaryIndex))
    End Sub
End Module
