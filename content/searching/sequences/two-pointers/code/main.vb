' Metoda gąsienicy: najdłuższy fragment o sumie nie większej niż limit.
' Wejście: n i limit, a potem n liczb nieujemnych.
' Wyjście: długość tego fragmentu.
Option Strict On

Imports System

Module Program
    ' Elementy i limit muszą być nieujemne.
    Function FindLongestWindow(values As Integer(), limit As Long) As Integer
        Dim bestLength As Integer = 0
        Dim windowSum As Long = 0
        Dim left As Integer = 0
        For right As Integer = 0 To values.Length - 1
            windowSum += values(right)
            ' Pusty fragment ma sumę 0, więc left nie przekroczy right + 1.
            While windowSum > limit
                windowSum -= values(left)
                left += 1
            End While
            bestLength = Math.Max(bestLength, right - left + 1)
        Next
        Return bestLength
    End Function

    Sub Main()
        Dim tokens As String() = Console.In.ReadToEnd().Split(
            Array.Empty(Of Char)(), StringSplitOptions.RemoveEmptyEntries)
        Dim count As Integer = Integer.Parse(tokens(0))
        Dim limit As Long = Long.Parse(tokens(1))
        Dim values(count - 1) As Integer
        For i As Integer = 0 To count - 1
            values(i) = Integer.Parse(tokens(i + 2))
        Next

        Console.WriteLine(FindLongestWindow(values, limit))
    End Sub
End Module
