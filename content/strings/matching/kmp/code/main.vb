' Algorytm Knutha-Morrisa-Pratta: wszystkie wystąpienia wzorca w tekście.
' Wejście: wiersz z tekstem i wiersz z niepustym wzorcem (ASCII).
' Wyjście: liczba wystąpień, a pod nią ich początki liczone od 0.
Option Strict On

Imports System
Imports System.Collections.Generic

Module Program
    ' Zwraca długość dopasowania po przeczytaniu kolejnego znaku.
    Function AdvanceMatch(
        pattern As String, prefix As Integer(),
        matched As Integer, symbol As Char
    ) As Integer
        ' Próbujemy przedłużyć coraz krótsze prefikso-sufiksy.
        While matched > 0 AndAlso pattern(matched) <> symbol
            matched = prefix(matched - 1)
        End While
        Return If(pattern(matched) = symbol, matched + 1, 0)
    End Function

    Function ComputePrefixFunction(pattern As String) As Integer()
        Dim prefix(pattern.Length - 1) As Integer
        For i As Integer = 1 To pattern.Length - 1
            prefix(i) = AdvanceMatch(pattern, prefix, prefix(i - 1), pattern(i))
        Next
        Return prefix
    End Function

    Function SearchKmp(text As String, pattern As String) As List(Of Integer)
        Dim prefix As Integer() = ComputePrefixFunction(pattern)
        Dim positions As New List(Of Integer)
        Dim matched As Integer = 0
        For i As Integer = 0 To text.Length - 1
            matched = AdvanceMatch(pattern, prefix, matched, text(i))
            If matched = pattern.Length Then
                positions.Add(i - matched + 1)
                ' Koniec tego wystąpienia może być początkiem następnego.
                matched = prefix(matched - 1)
            End If
        Next
        Return positions
    End Function

    Sub Main()
        Dim text As String = Console.ReadLine()
        Dim pattern As String = Console.ReadLine()

        Dim positions As List(Of Integer) = SearchKmp(text, pattern)

        Console.WriteLine(positions.Count)
        Console.WriteLine(String.Join(" ", positions))
    End Sub
End Module
