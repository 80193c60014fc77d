' Rysowanie okręgu: algorytm punktu środkowego na obrazie ze znaków.
' Wejście: szerokość, wysokość i q, a potem q okręgów (środek x y, promień).
' Wyjście: obraz, w którym # oznacza piksel okręgu, a kropka tło.
Option Strict On

Imports System
Imports System.Collections.Generic

Module Program
    Sub SetPixel(image As Char()(), x As Integer, y As Integer)
        If y >= 0 AndAlso y < image.Length AndAlso
                x >= 0 AndAlso x < image(y).Length Then
            image(y)(x) = "#"c
        End If
    End Sub

    Sub DrawMidpointCircle(
        image As Char()(),
        centerX As Integer,
        centerY As Integer,
        radius As Integer
    )
        Dim x As Integer = 0
        Dim y As Integer = radius
        ' Ujemna wartość oznacza, że punkt (x + 1, y - 1/2) leży w kole.
        Dim decision As Integer = 1 - radius
        While x <= y
            For Each dx As Integer In {x, -x}
                For Each dy As Integer In {y, -y}
                    SetPixel(image, centerX + dx, centerY + dy)
                    SetPixel(image, centerX + dy, centerY + dx)
                Next
            Next
            ' Przyrosty liczymy ze współrzędnych sprzed kroku.
            If decision < 0 Then
                decision += 2 * x + 3
            Else
                decision += 2 * (x - y) + 5
                y -= 1
            End If
            x += 1
        End While
    End Sub

    Sub Main()
        Dim tokens As New Queue(Of String)(Console.In.ReadToEnd().Split(
            Array.Empty(Of Char)(), StringSplitOptions.RemoveEmptyEntries))
        Dim width As Integer = Integer.Parse(tokens.Dequeue())
        Dim height As Integer = Integer.Parse(tokens.Dequeue())
        Dim circleCount As Integer = Integer.Parse(tokens.Dequeue())
        Dim image(height - 1)() As Char
        For y As Integer = 0 To height - 1
            image(y) = New String("."c, width).ToCharArray()
        Next
        For i As Integer = 1 To circleCount
            Dim centerX As Integer = Integer.Parse(tokens.Dequeue())
            Dim centerY As Integer = Integer.Parse(tokens.Dequeue())
            Dim radius As Integer = Integer.Parse(tokens.Dequeue())
            DrawMidpointCircle(image, centerX, centerY, radius)
        Next
        For Each row As Char() In image
            Console.WriteLine(row)
        Next
    End Sub
End Module
