' Tablica rzadka: minimum przedziału niezmiennej tablicy w czasie stałym.
' Wejście: n i q, potem n liczb oraz q par l r, w których l < r.
' Wyjście: dla każdej pary minimum przedziału [l, r).
Option Strict On
Option Infer On

Imports System
Imports System.Collections.Generic
Imports System.Globalization
Imports System.Linq
Imports System.Numerics
Imports System.Text

NotInheritable Class SparseTable
    ' Poziom k zawiera minima wszystkich odcinków długości 2^k.
    Private ReadOnly levels As New List(Of Integer())

    Public Sub New(values As Integer())
        levels.Add(values.ToArray())
        Dim half = 1
        While 2 * half <= values.Length
            Dim previous = levels.Last()
            Dim level(values.Length - 2 * half) As Integer
            For i = 0 To level.Length - 1
                level(i) = Math.Min(previous(i), previous(i + half))
            Next
            levels.Add(level)
            half *= 2
        End While
    End Sub

    ' Przedział [l, r) nie może być pusty.
    Public Function GetMinimum(l As Integer, r As Integer) As Integer
        Dim k = BitOperations.Log2(CUInt(r - l))
        Dim level = levels(k)
        ' Odcinki mogą na siebie zachodzić: to nie zmienia minimum.
        Return Math.Min(level(l), level(r - (1 << k)))
    End Function
End Class

Module Program
    Sub Main()
        CultureInfo.CurrentCulture = CultureInfo.InvariantCulture
        Dim tokens As New Queue(Of String)(Console.In.ReadToEnd().Split(
            Array.Empty(Of Char)(), StringSplitOptions.RemoveEmptyEntries))
        Dim n = Integer.Parse(tokens.Dequeue())
        Dim q = Integer.Parse(tokens.Dequeue())
        Dim values(n - 1) As Integer
        For i = 0 To n - 1
            values(i) = Integer.Parse(tokens.Dequeue())
        Next

        Dim table As New SparseTable(values)
        Dim output As New StringBuilder
        For i = 1 To q
            Dim l = Integer.Parse(tokens.Dequeue())
            Dim r = Integer.Parse(tokens.Dequeue())
            output.Append(table.GetMinimum(l, r)).AppendLine()
        Next
        Console.Write(output)
    End Sub
End Module
