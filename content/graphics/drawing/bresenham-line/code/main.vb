' Algorytm Bresenhama: wyznacza piksele leżące najbliżej odcinka AB.
' Wejście: q, a potem q odcinków (całkowite współrzędne końców A i B).
' Wyjście: dla każdego odcinka liczba pikseli i ich pary x y od A do B.
Option Strict On

Imports System
Imports System.Collections.Generic

Structure Point
    Public ReadOnly X As Integer
    Public ReadOnly Y As Integer

    Public Sub New(x As Integer, y As Integer)
        Me.X = x
        Me.Y = y
    End Sub

    Public Shared Operator +(pixel As Point, offset As Point) As Point
        Return New Point(pixel.X + offset.X, pixel.Y + offset.Y)
    End Operator
End Structure

Module Program
    Function ComputeBresenhamLine(a As Point, b As Point) As List(Of Point)
        Dim width As Integer = Math.Abs(b.X - a.X)
        Dim height As Integer = Math.Abs(b.Y - a.Y)
        Dim n As Integer = Math.Max(width, height)
        Dim m As Integer = Math.Min(width, height)
        Dim diagonal As New Point(Math.Sign(b.X - a.X), Math.Sign(b.Y - a.Y))
        Dim straight As Point = If(
            width >= height, New Point(diagonal.X, 0), New Point(0, diagonal.Y))

        Dim pixels As New List(Of Point) From {a}
        ' Dodatnia wartość oznacza, że bliżej odcinka leży piksel na ukos.
        Dim decision As Integer = 2 * m - n
        For i As Integer = 0 To n - 1
            If decision > 0 Then
                pixels.Add(pixels(i) + diagonal)
                decision += 2 * (m - n)
            Else
                pixels.Add(pixels(i) + straight)
                decision += 2 * m
            End If
        Next
        Return pixels
    End Function

    Function ReadPoint(tokens As Queue(Of String)) As Point
        Dim x As Integer = Integer.Parse(tokens.Dequeue())
        Dim y As Integer = Integer.Parse(tokens.Dequeue())
        Return New Point(x, y)
    End Function

    Sub Main()
        Dim tokens As New Queue(Of String)(Console.In.ReadToEnd().Split(
            Array.Empty(Of Char)(), StringSplitOptions.RemoveEmptyEntries))
        Dim segmentCount As Integer = Integer.Parse(tokens.Dequeue())
        For i As Integer = 1 To segmentCount
            Dim a As Point = ReadPoint(tokens)
            Dim b As Point = ReadPoint(tokens)
            Dim pixels As List(Of Point) = ComputeBresenhamLine(a, b)
            Console.WriteLine(pixels.Count)
            For Each pixel As Point In pixels
                Console.WriteLine($"{pixel.X} {pixel.Y}")
            Next
        Next
    End Sub
End Module
