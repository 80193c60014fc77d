' Wyszukiwanie liniowe: zwykłe i z wartownikiem.
' Wejście: n, potem n liczb i klucz.
' Wyjście: dla każdej wersji pierwszy indeks klucza albo -1.
Option Strict On

Imports System
Imports System.Collections.Generic
Imports System.Globalization

Module Program
    Function LinearSearch(values As List(Of Integer), key As Integer) As Integer
        For i As Integer = 0 To values.Count - 1
            If values(i) = key Then
                Return i
            End If
        Next
        Return -1
    End Function

    ' Na czas szukania wydłuża tablicę o wartownika.
    Function SentinelSearch(values As List(Of Integer),
                            key As Integer) As Integer
        values.Add(key)
        Dim i As Integer = 0
        ' Pętla zatrzyma się najpóźniej na wartowniku.
        While values(i) <> key
            i += 1
        End While
        values.RemoveAt(values.Count - 1)
        Return If(i < values.Count, i, -1)
    End Function

    Sub Main()
        CultureInfo.CurrentCulture = CultureInfo.InvariantCulture
        Dim tokens As String() = Console.In.ReadToEnd().Split(
            Array.Empty(Of Char)(), StringSplitOptions.RemoveEmptyEntries)
        Dim count As Integer = Integer.Parse(tokens(0))
        Dim values As New List(Of Integer)(count + 1)
        For i As Integer = 1 To count
            values.Add(Integer.Parse(tokens(i)))
        Next
        Dim key As Integer = Integer.Parse(tokens(count + 1))

        Console.WriteLine(LinearSearch(values, key))
        Console.WriteLine(SentinelSearch(values, key))
    End Sub
End Module
