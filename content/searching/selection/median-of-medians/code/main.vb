' Magiczne piątki: wybiera liczbę o indeksie k w kolejności niemalejącej.
' Wejście: n i q, potem n liczb oraz q indeksów k, 0 <= k < n.
' Wyjście: wybrana liczba dla każdego k, w osobnym wierszu.
Option Strict On

Imports System
Imports System.Collections.Generic
Imports System.Globalization
Imports System.Linq

Module Program
    Private Const GroupSize As Integer = 5

    Function SelectByMedians(values As Integer(), k As Integer) As Integer
        If values.Length <= GroupSize Then
            Return values.Order().ElementAt(k)
        End If
        Dim pivot As Integer = FindMedianOfMedians(values)
        ' Kopie elementu osiowego nie trafiają do żadnej z części.
        Dim smaller = Array.FindAll(values, Function(value) value < pivot)
        Dim larger = Array.FindAll(values, Function(value) value > pivot)
        If k < smaller.Length Then
            Return SelectByMedians(smaller, k)
        End If
        Dim largerStart As Integer = values.Length - larger.Length
        If k >= largerStart Then
            Return SelectByMedians(larger, k - largerStart)
        End If
        Return pivot
    End Function

    ' Po każdej stronie wyniku leży najwyżej 7n/10 + 2 spośród n liczb.
    Private Function FindMedianOfMedians(values As Integer()) As Integer
        Dim medians As New List(Of Integer)
        For Each group As Integer() In values.Chunk(GroupSize)
            Array.Sort(group)
            medians.Add(group(group.Length \ 2))
        Next
        ' Sortowanie wszystkich median zepsułoby czas liniowy.
        Return SelectByMedians(medians.ToArray(), medians.Count \ 2)
    End Function

    Sub Main()
        CultureInfo.CurrentCulture = CultureInfo.InvariantCulture
        Dim tokens As String() = Console.In.ReadToEnd().Split(
            Array.Empty(Of Char)(), StringSplitOptions.RemoveEmptyEntries)
        Dim count As Integer = Integer.Parse(tokens(0))
        Dim queryCount As Integer = Integer.Parse(tokens(1))
        Dim values(count - 1) As Integer
        For i As Integer = 0 To count - 1
            values(i) = Integer.Parse(tokens(2 + i))
        Next

        For Each token As String In tokens.Skip(2 + count).Take(queryCount)
            Console.WriteLine(SelectByMedians(values, Integer.Parse(token)))
        Next
    End Sub
End Module
