' Podziały liczby: zlicza i wypisuje rozkłady n na dodatnie składniki.
' Wejście: liczba n od 0 do 405.
' Wyjście: p(n), a dla n od 1 do 20 także podziały, po jednym w wierszu.
Option Strict On

Imports System
Imports System.Collections.Generic
Imports System.Linq

Module Program
    Const MaxListedN As Integer = 20

    Function CountPartitions(n As Integer) As Long
        Dim ways(n) As Long
        ways(0) = 1
        For part As Integer = 1 To n
            ' Sumy rosną, więc składnik part może wystąpić wiele razy.
            For total As Integer = part To n
                ways(total) += ways(total - part)
            Next
        Next
        Return ways(n)
    End Function

    ' Zamienia podział w następny. Dla samych jedynek zwraca fałsz.
    Function AdvancePartition(parts As List(Of Integer)) As Boolean
        Dim index As Integer = parts.FindLastIndex(Function(value) value > 1)
        If index < 0 Then
            Return False
        End If
        ' Znaleziony składnik i jedynki za nim rozkładamy od nowa.
        Dim maxPart As Integer = parts(index) - 1
        Dim remaining As Integer = parts.Skip(index).Sum()
        parts.RemoveRange(index, parts.Count - index)
        While remaining > 0
            Dim part As Integer = Math.Min(maxPart, remaining)
            parts.Add(part)
            remaining -= part
        End While
        Return True
    End Function

    Sub Main()
        Dim n As Integer = Integer.Parse(Console.In.ReadToEnd())
        Console.WriteLine(CountPartitions(n))
        If n >= 1 AndAlso n <= MaxListedN Then
            Dim parts As New List(Of Integer) From {n}
            Do
                Console.WriteLine(String.Join(" ", parts))
            Loop While AdvancePartition(parts)
        End If
    End Sub
End Module
