' Stos monotoniczny: najbliższy wyższy słupek i największy prostokąt.
' Wejście: n, a potem n nieujemnych wysokości słupków.
' Wyjście: indeksy najbliższych wyższych po prawej (lub -1), potem pole.
Option Strict On

Imports System
Imports System.Collections.Generic
Imports System.Linq

Module MonotonicStack
    Function FindNextGreater(values As Long()) As Integer()
        Dim nextGreater(values.Length - 1) As Integer
        Array.Fill(nextGreater, -1)
        ' Indeksy bez odpowiedzi; ich wartości nie rosną w stronę szczytu.
        Dim stack As New Stack(Of Integer)
        For i As Integer = 0 To values.Length - 1
            While stack.Count > 0 AndAlso values(stack.Peek()) < values(i)
                nextGreater(stack.Pop()) = i
            End While
            stack.Push(i)
        Next
        Return nextGreater
    End Function

    Function FindLargestArea(heights As Long()) As Long
        Dim largestArea As Long = 0
        Dim stack As New Stack(Of Integer)
        For right As Integer = 0 To heights.Length
            ' Wartownik o wysokości 0 rozlicza słupki pozostałe na stosie.
            Dim height As Long = If(right < heights.Length, heights(right), 0)
            While stack.Count > 0 AndAlso heights(stack.Peek()) > height
                Dim top As Integer = stack.Pop()
                ' Prostokąt sięga w lewo do słupka odsłoniętego na szczycie.
                Dim left As Integer = If(stack.Count > 0, stack.Peek(), -1)
                Dim area As Long = heights(top) * (right - left - 1)
                largestArea = Math.Max(largestArea, area)
            End While
            stack.Push(right)
        Next
        Return largestArea
    End Function
End Module

Module Program
    Sub Main()
        Dim tokens As String() = Console.In.ReadToEnd().Split(
            Array.Empty(Of Char)(), StringSplitOptions.RemoveEmptyEntries)
        Dim heights As Long() =
            tokens.Skip(1).Select(Function(token) Long.Parse(token)).ToArray()
        Console.WriteLine(String.Join(" ", FindNextGreater(heights)))
        Console.WriteLine(FindLargestArea(heights))
    End Sub
End Module
