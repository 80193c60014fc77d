' Sumy prefiksowe: suma dowolnego fragmentu tablicy w stałym czasie.
' Wejście: n i q, potem n liczb oraz q par indeksów l r.
' Wyjście: suma a[l..r] dla każdej pary, w osobnych wierszach.
Option Strict On

Imports System
Imports System.Collections.Generic
Imports System.Globalization

Module Program
    Function BuildPrefixSums(values As Integer()) As Long()
        ' Pod indeksem i stoi suma pierwszych i elementów. W nawiasie
        ' podajemy ostatni indeks, więc sum jest o jedną więcej niż liczb.
        Dim prefixSums(values.Length) As Long
        For i As Integer = 0 To values.Length - 1
            prefixSums(i + 1) = prefixSums(i) + values(i)
        Next
        Return prefixSums
    End Function

    ' Zwraca sumę elementów o indeksach od left do right włącznie.
    Function SumRange(
        prefixSums As Long(), left As Integer, right As Integer
    ) As Long
        Return prefixSums(right + 1) - prefixSums(left)
    End Function

    Sub Main()
        CultureInfo.CurrentCulture = CultureInfo.InvariantCulture
        Dim tokens As New Queue(Of String)(Console.In.ReadToEnd().Split(
            Array.Empty(Of Char)(), StringSplitOptions.RemoveEmptyEntries))
        Dim count As Integer = Integer.Parse(tokens.Dequeue())
        Dim queryCount As Integer = Integer.Parse(tokens.Dequeue())
        Dim values(count - 1) As Integer
        For i As Integer = 0 To count - 1
            values(i) = Integer.Parse(tokens.Dequeue())
        Next

        Dim prefixSums As Long() = BuildPrefixSums(values)

        For i As Integer = 1 To queryCount
            Dim left As Integer = Integer.Parse(tokens.Dequeue())
            Dim right As Integer = Integer.Parse(tokens.Dequeue())
            Console.WriteLine(SumRange(prefixSums, left, right))
        Next
    End Sub
End Module
