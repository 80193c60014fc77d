' Położenie punktu względem prostej: bada znak iloczynu wektorowego.
' Wejście: różne punkty A i B, liczba n, a potem n punktów (pary x y).
' Wyjście: dla każdego punktu LEWO, PRAWO albo NA PROSTEJ.
Option Strict On

Imports System
Imports System.Collections.Generic
Imports System.Globalization

Structure Point
    Public X As Long
    Public Y As Long
End Structure

Enum Orientation
    Left
    Right
    Collinear
End Enum

Module Program
    ' Dla współrzędnych od -10^9 do 10^9 wynik mieści się w 64 bitach.
    Function ComputeCrossProduct(a As Point, b As Point, p As Point) As Long
        Return (b.X - a.X) * (p.Y - a.Y) - (b.Y - a.Y) * (p.X - a.X)
    End Function

    ' Podaje stronę, po której leży p, gdy patrzymy z a na b.
    Function GetOrientation(a As Point, b As Point, p As Point) As Orientation
        Select Case ComputeCrossProduct(a, b, p)
            Case Is > 0
                Return Orientation.Left
            Case Is < 0
                Return Orientation.Right
            Case Else
                Return Orientation.Collinear
        End Select
    End Function

    Function ReadPoint(tokens As Queue(Of String)) As Point
        Return New Point With {
            .X = Long.Parse(tokens.Dequeue()),
            .Y = Long.Parse(tokens.Dequeue())
        }
    End Function

    Sub Main()
        CultureInfo.CurrentCulture = CultureInfo.InvariantCulture
        Dim tokens As New Queue(Of String)(Console.In.ReadToEnd().Split(
            Array.Empty(Of Char)(), StringSplitOptions.RemoveEmptyEntries))
        Dim a As Point = ReadPoint(tokens)
        Dim b As Point = ReadPoint(tokens)
        Dim pointCount As Integer = Integer.Parse(tokens.Dequeue())
        For i As Integer = 1 To pointCount
            Select Case GetOrientation(a, b, ReadPoint(tokens))
                Case Orientation.Left
                    Console.WriteLine("LEWO")
                Case Orientation.Right
                    Console.WriteLine("PRAWO")
                Case Orientation.Collinear
                    Console.WriteLine("NA PROSTEJ")
            End Select
        Next
    End Sub
End Module
