' Problem Józefa Flawiusza: rozstrzyga wyliczankę do k w kręgu n osób.
' Wejście: dodatnie liczby n i k.
' Wyjście: numer zwycięzcy, a pod nim kolejność opuszczania kręgu.
Option Strict On

Imports System
Imports System.Collections.Generic
Imports System.Linq

Module Program
    Function FindJosephusSurvivor(n As Integer, k As Integer) As Integer
        Dim index As Integer = 0
        ' Mniejszy krąg zaczyna się k miejsc za początkiem większego.
        For size As Integer = 2 To n
            index = (index + k) Mod size
        Next
        Return index + 1
    End Function

    Function FindJosephusOrder(n As Integer, k As Integer) As List(Of Integer)
        Dim circle As List(Of Integer) = Enumerable.Range(1, n).ToList()
        Dim order As New List(Of Integer)(n)
        Dim index As Integer = 0
        While circle.Count > 0
            ' Osoba zaczynająca też się liczy, stąd przesunięcie o k - 1.
            index = (index + k - 1) Mod circle.Count
            order.Add(circle(index))
            circle.RemoveAt(index)
        End While
        Return order
    End Function

    Sub Main()
        Dim tokens As String() = Console.In.ReadToEnd().Split(
            Array.Empty(Of Char)(), StringSplitOptions.RemoveEmptyEntries)
        Dim n As Integer = Integer.Parse(tokens(0))
        Dim k As Integer = Integer.Parse(tokens(1))
        Console.WriteLine(FindJosephusSurvivor(n, k))
        Console.WriteLine(String.Join(" ", FindJosephusOrder(n, k)))
    End Sub
End Module
