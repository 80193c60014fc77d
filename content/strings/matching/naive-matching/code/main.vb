' Naiwne wyszukiwanie wzorca: sprawdza każde jego położenie w tekście.
' Wejście: wiersz z tekstem i wiersz z niepustym wzorcem.
' Wyjście: liczba wystąpień, a pod nią ich indeksy.
Option Strict On

Imports System
Imports System.Collections.Generic

Module Program
    Function FindNaiveMatches(
        text As String, pattern As String
    ) As List(Of Integer)
        Dim positions As New List(Of Integer)()
        For i As Integer = 0 To text.Length - pattern.Length
            ' Pierwsze j znaków wzorca pasuje do tekstu od indeksu i.
            Dim j As Integer = 0
            While j < pattern.Length AndAlso text(i + j) = pattern(j)
                j += 1
            End While
            If j = pattern.Length Then
                positions.Add(i)
            End If
        Next
        Return positions
    End Function

    Sub Main()
        Dim text As String = Console.ReadLine()
        Dim pattern As String = Console.ReadLine()
        Dim positions As List(Of Integer) = FindNaiveMatches(text, pattern)
        Console.WriteLine(positions.Count)
        Console.WriteLine(String.Join(" ", positions))
    End Sub
End Module
